/** Model-written definitions of auxiliary verbs, their contractions and "not". */
export const auxiliaries = `
be | verb | links a subject to what it is, what it is like or where it is | I want to be a doctor.
be | verb | forms continuous tenses and the passive | The road will be closed.
am | verb | present form of ‘be’, used with I | I am hungry.
is | verb | present form of ‘be’, used with he, she and it | She is a teacher.
are | verb | present form of ‘be’, used with you, we and they | We are ready.
was | verb | past form of ‘be’, used with I, he, she and it | It was cold yesterday.
were | verb | past form of ‘be’, used with you, we and they | They were at home.
been | verb | past participle of ‘be’ | I have been busy.
have | verb | own, hold or experience | We have two cats.
have | verb | forms perfect tenses | I have finished my work.
have | verb | eat or drink | Let's have lunch.
has | verb | present form of ‘have’, used with he, she and it | She has a new job.
had | verb | past form of ‘have’ | We had a good time.
do | verb | carry out an action or a task | I do my homework after dinner.
do | verb | forms questions and negative sentences | Do you like music?
does | verb | present form of ‘do’, used with he, she and it | Does he live here?
did | verb | past form of ‘do’ | Did you sleep well?
can | verb | be able to, or be allowed to | She can swim very well.
can | noun | a sealed metal container for food or drink | Open a can of beans.
cannot | verb | the negative form of ‘can’ | I cannot find my glasses.
could | verb | past form of ‘can’ | He could read at four.
could | verb | makes a polite request or shows a possibility | Could you open the window?
may | verb | shows that something is possible or allowed | It may rain later.
May | noun | the fifth month of the year | Her birthday is in May.
might | verb | shows that something is possible but not certain | I might be late.
might | noun | great strength or power | He pulled with all his might.
must | verb | shows that something is necessary | You must wear a seat belt.
must | verb | shows that something is almost certainly true | You must be tired.
ought | verb | used with ‘to’ to say what is right or advisable | You ought to rest.
ought to | verb | says what is right or advisable | We ought to leave now.
shall | verb | makes an offer or suggestion; in formal use, will | Shall we begin?
should | verb | says what is right, advisable or expected | You should see a doctor.
will | verb | forms the future, or shows willingness | I will call you tomorrow.
will | noun | the determination to do something | She has a strong will.
will | noun | (law) a legal document that says who gets a person's property after their death | He left her the house in his will.
would | verb | describes an imagined situation; also the past form of ‘will’ | I would travel if I had time.
would | verb | makes a polite offer or request | Would you like some tea?
not | adverb | makes a word or sentence negative | I am not ready.
let's | verb | short for ‘let us’; makes a suggestion | Let's go home.
ain't | verb | (informal) am not, is not, are not, has not or have not | It ain't easy.
gonna | verb | (informal) going to | I'm gonna be late.
gotta | verb | (informal) have got to | I gotta go.
wanna | verb | (informal) want to | Do you wanna play?
aren't | verb | short for ‘are not’ | They aren't here.
can't | verb | short for ‘cannot’ | I can't hear you.
couldn't | verb | short for ‘could not’ | We couldn't sleep.
didn't | verb | short for ‘did not’ | She didn't call.
doesn't | verb | short for ‘does not’ | It doesn't matter.
don't | verb | short for ‘do not’ | I don't know.
hadn't | verb | short for ‘had not’ | He hadn't eaten.
hasn't | verb | short for ‘has not’ | The bus hasn't come.
haven't | verb | short for ‘have not’ | I haven't decided.
isn't | verb | short for ‘is not’ | It isn't far.
mustn't | verb | short for ‘must not’ | You mustn't touch it.
needn't | verb | short for ‘need not’ | You needn't wait.
shouldn't | verb | short for ‘should not’ | You shouldn't worry.
wasn't | verb | short for ‘was not’ | It wasn't my idea.
weren't | verb | short for ‘were not’ | We weren't ready.
won't | verb | short for ‘will not’ | I won't forget.
wouldn't | verb | short for ‘would not’ | The car wouldn't start.
I'm | expression | short for ‘I am’ | I'm hungry.
I've | expression | short for ‘I have’ | I've lost my pen.
I'll | expression | short for ‘I will’ | I'll help you.
I'd | expression | short for ‘I would’ or ‘I had’ | I'd like some water.
you're | expression | short for ‘you are’ | You're right.
you've | expression | short for ‘you have’ | You've grown.
you'll | expression | short for ‘you will’ | You'll like it.
you'd | expression | short for ‘you would’ or ‘you had’ | You'd enjoy this book.
he's | expression | short for ‘he is’ or ‘he has’ | He's my uncle.
he'll | expression | short for ‘he will’ | He'll be back soon.
he'd | expression | short for ‘he would’ or ‘he had’ | He'd already left.
she's | expression | short for ‘she is’ or ‘she has’ | She's at work.
she'll | expression | short for ‘she will’ | She'll call you.
she'd | expression | short for ‘she would’ or ‘she had’ | She'd love to come.
it's | expression | short for ‘it is’ or ‘it has’ | It's cold today.
it'll | expression | short for ‘it will’ | It'll be fine.
we're | expression | short for ‘we are’ | We're nearly there.
we've | expression | short for ‘we have’ | We've met before.
we'll | expression | short for ‘we will’ | We'll see.
we'd | expression | short for ‘we would’ or ‘we had’ | We'd better go.
they're | expression | short for ‘they are’ | They're my friends.
they've | expression | short for ‘they have’ | They've moved.
they'll | expression | short for ‘they will’ | They'll arrive at six.
they'd | expression | short for ‘they would’ or ‘they had’ | They'd never seen snow.
that's | expression | short for ‘that is’ or ‘that has’ | That's a good idea.
there's | expression | short for ‘there is’ or ‘there has’ | There's a problem.
here's | expression | short for ‘here is’ | Here's your ticket.
what's | expression | short for ‘what is’ or ‘what has’ | What's the time?
where's | expression | short for ‘where is’ or ‘where has’ | Where's the exit?
who's | expression | short for ‘who is’ or ‘who has’ | Who's next?
how's | expression | short for ‘how is’ or ‘how has’ | How's your mother?
`;
