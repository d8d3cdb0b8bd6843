/** Model-written plain definitions of everyday verbs, adjectives and adverbs. */
export const plainVerbsAndModifiers = `
accept | verb | agree to take something that is offered | She accepted the job. | receive willingly
answer | verb | say or write something in reply | Please answer the question. | react verbally
ask | verb | put a question to someone | Ask her what time it is. | address a question
break | verb | separate into pieces, or stop working | The cup fell and broke. | become separated into pieces
break | noun | a short rest | Let's take a break. | pause from doing
call | verb | telephone someone | I'll call you tonight. | by telephone
cancel | verb | decide that a planned event will not happen | They had to cancel the trip. | postpone indefinitely
catch | verb | take hold of something that is moving | Catch the ball! | take hold of so as to seize
celebrate | verb | do something enjoyable for a special occasion | We celebrated her birthday. | have a celebration
cry | verb | produce tears | The baby began to cry. | shed tears
deliver | verb | take goods or letters to a person or place | They deliver pizza. | bring to a destination
depend | verb | be decided by something else, or need its support | It depends on the weather. | contingent
draw | verb | make a picture with a pen or pencil | Draw a house. | represent by making a drawing
end | noun | the last part or point of something | Wait until the end of the film. | point in time at which something ends
end | verb | finish or stop | The lesson ends at three. | have an end
give | verb | hand something to someone, or let them have it | Give me the key. | transfer possession of something concrete
grow | verb | become bigger | Children grow quickly. | become larger
hold | verb | have something in your hands or arms | Hold my hand. | in one's hands or grip
invite | verb | ask someone to come to an event or a place | They invited us to dinner. | invite someone to one's house
keep | verb | continue to have | You can keep the book. | retain possession
laugh | verb | make the sound that shows you find something funny | The joke made us laugh. | produce laughter
lie | verb | be in a flat position, as on a bed | Lie on the sofa and rest. | be prostrate
lie | verb | say something that you know is not true (past form: lied) | Don't lie to me. | tell an untruth
like | verb | enjoy something or find it pleasant | I like swimming. | find enjoyable
like | preposition | similar to, or such as | She looks like her mother.
look | verb | turn your eyes toward something | Look at the sky. | perceive with attention
make | verb | create or produce something | Let's make a cake. | create or manufacture
make | verb | cause someone or something to be or do something | The news made me happy. | give certain properties
miss | verb | feel sad that someone or something is not with you | I miss my family. | suffer from the lack
miss | verb | be too late for, or fail to hit or reach | Hurry or we'll miss the bus. | fail to reach or get to
see | verb | notice with your eyes | I can see the sea from here. | perceive by sight
study | verb | spend time learning about a subject | She studies law. | be a student of a certain subject
take | verb | get hold of something | Take my hand. | get into one's hands
take | verb | carry or move something to another place | Take an umbrella with you. | with oneself somewhere
take | verb | need an amount of time | The trip takes an hour. | require (time or space)
teach | verb | help someone to learn | She teaches music. | impart skills
think | verb | have an opinion or belief | I think you are right. | judge or regard
travel | verb | go on a journey | We travel by train. | undertake a journey
wake | verb | stop sleeping, or make someone stop sleeping | Wake me at seven. | stop sleeping
wash | verb | clean with water | Wash your hands. | cleanse (one's body)
write | verb | put words on paper or a screen | Write your name here. | communicate or express by writing
again | adverb | one more time | Please say that again. | anew
barely | adverb | only just; almost not | I could barely hear her. | almost not
black | adjective | of the darkest color, like coal | He wore a black coat. | maximum darkness
blue | adjective | of the color of a clear sky | She has blue eyes. | intermediate between green and violet
clever | adjective | quick to learn and understand | What a clever idea! | mentally quick
close | verb | shut | Close the door, please. | opening or passage is obstructed
close | adjective | near | My house is close to the school. | within a short distance
deep | adjective | going a long way down | The lake is very deep. | great spatial extension
delicious | adjective | tasting very good | This soup is delicious. | sense of taste
fantastic | adjective | extremely good | We had a fantastic time. | extraordinarily good
free | adjective | costing nothing | Entry is free. | costing nothing
gay | adjective | attracted to people of the same sex | A gay couple lives next door.
gay | adjective | (old-fashioned) cheerful and bright | The streets were gay with flags.
great | adjective | very good | That's a great idea. | very good
green | adjective | of the color of grass | The leaves are green. | between blue and yellow
hardly | adverb | almost not | I can hardly see. | almost not
just | adverb | only | It is just a small cut. | and nothing more
just | adverb | a very short time ago | She has just left. | only a moment ago
last | adjective | coming after all the others | This is the last bus. | coming after all others
last | adjective | most recent | I saw her last week. | immediately past
left | adjective | on the side of the body where the heart is | Raise your left hand. | to the west when facing north
long | adjective | measuring a great distance from end to end | She has long hair. | primarily spatial sense
long | adjective | lasting a great amount of time | It was a long wait. | primarily temporal sense
maybe | adverb | possibly | Maybe it will rain. | by chance
now | adverb | at the present time | I am busy now. | at the present moment
only | adverb | and no more, or no one else | I have only one sister. | and nothing more
perhaps | adverb | possibly | Perhaps she forgot. | by chance
poor | adjective | having little money | His family was poor. | having little money
pretty | adjective | pleasant to look at | What a pretty garden! | pleasing by delicacy
red | adjective | of the color of blood | She picked a red apple. | end of the color spectrum
right | adjective | correct | That is the right answer. | free from error
right | adjective | on the side opposite to the left | Raise your right hand. | to the east when facing north
right | noun | something that you are allowed to have or do | Everyone has the right to learn. | abstract idea
short | adjective | small in length or height | He has short hair. | primarily spatial sense
short | adjective | lasting a small amount of time | We took a short break. | primarily temporal sense
terrible | adjective | very bad | The weather was terrible. | exceptionally bad
too | adverb | more than is needed or wanted | This tea is too hot. | exceeding normal
too | adverb | also | I like it too. | in addition
very | adverb | to a high degree | It is very cold. | used as intensifiers
weird | adjective | very strange | I had a weird dream. | strikingly odd
white | adjective | of the color of snow or milk | She wore a white shirt. | maximum lightness
yellow | adjective | of the color of a lemon | He has a yellow bike. | intermediate between green and orange
`;
