/** Model-written definitions of pronouns, determiners and question words. */
export const pronouns = `
a | determiner | one; used before a singular noun that is mentioned for the first time | She has a dog.
an | determiner | the form of ‘a’ used before a vowel sound | We waited for an hour.
the | determiner | used before a noun when it is clear which person or thing is meant | Please close the door.
this | determiner | the one that is near or has just been mentioned | This book is mine.
this | pronoun | the thing or person that is here | This is my sister.
that | determiner | the one that is further away or already known | Who is that man?
that | conjunction | introduces what someone says, thinks or knows | I know that you are busy.
that | pronoun | which or who | Here is the letter that came today.
these | determiner | plural of ‘this’: the ones that are near | These shoes are new.
those | determiner | plural of ‘that’: the ones that are further away | Look at those birds.
my | determiner | belonging to me | This is my room.
your | determiner | belonging to you | What is your name?
his | determiner | belonging to the man or boy already mentioned | He lost his keys.
her | pronoun | the form of ‘she’ used as an object | I called her yesterday.
her | determiner | belonging to the woman or girl already mentioned | She opened her bag.
its | determiner | belonging to the thing or animal already mentioned | The cat licked its paw.
our | determiner | belonging to us | Welcome to our home.
their | determiner | belonging to them | The children put on their coats.
all | determiner | the whole number or amount of | All the shops are closed.
all | adverb | completely | She was all alone.
another | determiner | one more, or a different one | Would you like another cup?
any | determiner | some, in questions and negative sentences | Do you have any questions?
any | determiner | no matter which | Take any seat.
both | determiner | the two together | Both answers are right.
each | determiner | every one, considered separately | Each student has a desk.
either | determiner | one or the other of two | You can park on either side.
either | adverb | also, in negative sentences | I don't like it either.
neither | determiner | not one and not the other of two | Neither answer is right.
enough | determiner | as much or as many as needed | We have enough time.
enough | adverb | to the degree that is needed | Is the water warm enough?
every | determiner | all the members of a group, without exception | I walk to work every day.
few | determiner | not many; ‘a few’ means a small number of | Few people know the answer.
fewer | determiner | a smaller number of | There are fewer cars on Sundays.
less | determiner | a smaller amount of | Try to eat less sugar.
less | adverb | to a smaller degree | This one is less expensive.
least | determiner | the smallest amount or degree of | Which route takes the least time?
many | determiner | a large number of | Many people came to the party.
much | determiner | a large amount of | We don't have much time.
much | adverb | to a great degree | I feel much better.
more | determiner | a larger or additional number or amount of | We need more chairs.
more | adverb | to a greater degree; forms the comparative | Please speak more slowly.
most | determiner | nearly all, or the largest number or amount of | Most children like music.
most | adverb | to the greatest degree; forms the superlative | It is the most useful tool I own.
no | interjection | used to refuse, disagree or give a negative answer | No, thank you.
no | determiner | not any | There is no milk left.
other | determiner | different from the one mentioned, or the remaining one | Where is my other shoe?
others | pronoun | different or remaining people or things | Some stayed and others left.
several | determiner | more than two but not many | I have read it several times.
some | determiner | an amount or number that is not stated | I bought some apples.
such | determiner | of that kind, or to so great a degree | It was such a lovely day.
I | pronoun | the person who is speaking or writing | I live near the station.
me | pronoun | the form of ‘I’ used as an object | Can you help me?
you | pronoun | the person or people being spoken to | You look happy today.
he | pronoun | the man, boy or male animal already mentioned | He is my brother.
him | pronoun | the form of ‘he’ used as an object | I gave him the book.
she | pronoun | the woman, girl or female animal already mentioned | She works at the hospital.
it | pronoun | the thing, animal or situation already mentioned | I found the key and put it away.
it | pronoun | used as the subject when talking about weather, time or distance | It is raining.
we | pronoun | the speaker and one or more other people | We are going home.
us | pronoun | the form of ‘we’ used as an object | Come with us.
they | pronoun | the people or things already mentioned; also one person whose gender is not given | They arrived late.
them | pronoun | the form of ‘they’ used as an object | I met them at school.
yours | pronoun | the one or ones belonging to you | Is this pen yours?
hers | pronoun | the one or ones belonging to her | The red coat is hers.
ours | pronoun | the one or ones belonging to us | That table is ours.
theirs | pronoun | the one or ones belonging to them | Our house is next to theirs.
myself | pronoun | refers back to ‘I’, or stresses it | I made it myself.
yourself | pronoun | refers back to ‘you’ (one person), or stresses it | Did you hurt yourself?
himself | pronoun | refers back to ‘he’, or stresses it | He taught himself to cook.
herself | pronoun | refers back to ‘she’, or stresses it | She introduced herself.
itself | pronoun | refers back to ‘it’, or stresses it | The oven turns itself off.
oneself | pronoun | refers back to ‘one’, meaning any person | It is hard to judge oneself.
ourselves | pronoun | refers back to ‘we’, or stresses it | We enjoyed ourselves.
yourselves | pronoun | refers back to ‘you’ (several people), or stresses it | Please help yourselves.
themselves | pronoun | refers back to ‘they’, or stresses it | They built the house themselves.
anybody | pronoun | any person | Is anybody home?
anyone | pronoun | any person | Anyone can learn to swim.
anything | pronoun | any thing, no matter what | Do you need anything?
everybody | pronoun | every person | Everybody laughed.
everyone | pronoun | every person | Everyone is here.
everything | pronoun | all things | Everything is ready.
somebody | pronoun | a person who is not known or named | Somebody is at the door.
someone | pronoun | a person who is not known or named | Someone left a message.
something | pronoun | a thing that is not known or named | I want something to drink.
nobody | pronoun | no person | Nobody answered the phone.
no one | pronoun | no person | No one knows why.
none | pronoun | not one, or not any | None of the seats were free.
nothing | pronoun | not anything | There is nothing in the box.
each other | pronoun | shows that each does the same to the other | They help each other.
one another | pronoun | shows that each does the same to the others | We often write to one another.
who | pronoun | which person or people | Who wrote this?
who | pronoun | introduces information about a person just mentioned | I have a friend who speaks Thai.
whom | pronoun | the formal form of ‘who’ used as an object | To whom did you speak?
whose | determiner | belonging to which person | Whose bag is this?
what | pronoun | asks for information about something | What is your address?
what | pronoun | the thing or things that | Tell me what you need.
which | determiner | asks about a choice among known people or things | Which bus goes to the airport?
which | pronoun | introduces information about a thing just mentioned | We took the train, which was late.
whatever | pronoun | anything that, or no matter what | Choose whatever you like.
whichever | determiner | any one that, or no matter which | Take whichever seat you prefer.
whoever | pronoun | any person who, or no matter who | Whoever finishes first wins.
whomever | pronoun | the formal form of ‘whoever’ used as an object | Invite whomever you wish.
how | adverb | in what way | How does it work?
how | adverb | to what degree or amount | How old are you?
when | adverb | at what time | When does the film start?
when | conjunction | at the time that | Call me when you arrive.
where | adverb | in or to what place | Where do you live?
where | conjunction | in or to the place that | Stay where you are.
why | adverb | for what reason | Why are you late?
here | adverb | in, at or to this place | Please sit here.
there | adverb | in, at or to that place | Put the box over there.
there | pronoun | used with ‘be’ to say that something exists | There is a bank on the corner.
else | adverb | in addition, or instead | Would you like anything else?
thou | pronoun | (old-fashioned) you, said to one person | Thou art welcome here.
thee | pronoun | (old-fashioned) the form of ‘thou’ used as an object | I thank thee.
thy | determiner | (old-fashioned) your | Tell me thy name.
`;
