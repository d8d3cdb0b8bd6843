/** Model-written definitions of prepositions and conjunctions. */
export const connectives = `
about | preposition | on the subject of | This book is about whales.
about | adverb | a little more or less than; approximately | It takes about ten minutes.
above | preposition | higher than | A lamp hangs above the table.
according to | preposition | as said or shown by | According to the map, we are close.
across | preposition | from one side to the other of, or on the other side of | We walked across the bridge.
after | preposition | later than, or following | Let's meet after lunch.
against | preposition | in opposition to | They voted against the plan.
against | preposition | touching or pressing on | He leaned against the wall.
along | preposition | from one end towards the other of | We walked along the river.
along | adverb | forward, or together with someone | Bring a friend along.
alongside | preposition | next to, or together with | A path runs alongside the canal.
amid | preposition | in the middle of; surrounded by | She stayed calm amid the noise.
amidst | preposition | (literary) in the middle of | The house stood amidst the trees.
among | preposition | in the middle of, or as one of, a group | You are among friends.
amongst | preposition | another form of ‘among’, mainly British | Share it amongst yourselves.
around | preposition | on every side of, or in many parts of | We sat around the fire.
around | adverb | approximately | Come at around six.
as | preposition | in the role of | She works as a nurse.
as | conjunction | while, because, or in the way that | He smiled as he spoke.
as | adverb | used to compare things that are equal | I am as tall as my father.
at | preposition | shows an exact place or time | Meet me at the station at noon.
at | preposition | in the direction of | Look at this picture.
because of | preposition | as a result of | We stayed in because of the rain.
before | preposition | earlier than | Wash your hands before dinner.
before | adverb | at an earlier time | Have we met before?
behind | preposition | at the back of | The garden is behind the house.
below | preposition | lower than | It is five degrees below zero.
beneath | preposition | directly under | We rested beneath a tree.
beside | preposition | next to | Come and sit beside me.
besides | preposition | in addition to | What do you play besides tennis?
between | preposition | in the space or time that separates two things | The shop is between the bank and the school.
beyond | preposition | on the far side of, or more than | The village lies beyond the hills.
by | preposition | shows who or what does something | The song was written by my aunt.
by | preposition | using; by means of | We went by train.
by | preposition | next to, or not later than | Be home by ten.
despite | preposition | without being stopped by | We went out despite the rain.
due to | preposition | because of | The flight was late due to fog.
during | preposition | at some point in, or all through, a period | It snowed during the night.
except | preposition | not including | We open every day except Sunday.
for | preposition | meant to be given to, or used to do | This present is for you.
for | preposition | shows a length of time or distance | We talked for an hour.
for | preposition | because of, or in exchange for | Thank you for your help.
from | preposition | shows where or when something starts, or its origin | She comes from Peru.
in | preposition | inside a place or thing | The milk is in the fridge.
in | preposition | during, or at the end of, a period of time | I was born in May.
in front of | preposition | just ahead of, or facing | Wait in front of the school.
in spite of | preposition | without being stopped by | He ran in spite of the heat.
instead of | preposition | in place of | I had tea instead of coffee.
into | preposition | to the inside of | She walked into the room.
into | preposition | shows a change of state | The water turned into ice.
next to | preposition | at the side of | I sat next to the window.
of | preposition | belonging to, or part of | What is the name of this street?
of | preposition | containing, or made from | I'd like a glass of water.
off | adverb | away from a place, or removed | Take your shoes off.
off | adjective | not working or not in use | The lights are off.
on | preposition | touching the surface of | Your keys are on the table.
on | preposition | shows a day, a date or a subject | See you on Monday.
on | adjective | working or in use | The radio is on.
onto | preposition | to a position on | The cat jumped onto the bed.
out | adverb | away from the inside, or away from home | Let's go out for a walk.
out of | preposition | from the inside of, or having no more of | She took a pen out of her bag.
over | preposition | above, covering or across | The plane flew over the city.
over | preposition | more than | Over a hundred people came.
over | adjective | finished | The game is over.
per | preposition | for each | The room costs fifty dollars per night.
regarding | preposition | (formal) on the subject of | I am writing regarding your order.
since | preposition | from a past time until now | I have lived here since June.
since | conjunction | because | Since it is late, let's stop.
through | preposition | in at one side and out at the other | The train went through a tunnel.
through | preposition | by means of | I found the job through a friend.
throughout | preposition | in every part of, or during the whole of | It rained throughout the day.
to | preposition | in the direction of, or as far as | We are going to the beach.
to | preposition | shows who receives something | Give it to me.
to | particle | marks the infinitive of a verb | I want to learn.
toward | preposition | in the direction of | He walked toward the door.
towards | preposition | in the direction of | She ran towards the sea.
under | preposition | below or covered by | The ball is under the chair.
under | preposition | less than | Children under five travel free.
underneath | preposition | directly below or covered by | The key is underneath the mat.
unlike | preposition | different from | Unlike me, she loves winter.
until | preposition | up to the time of | The shop is open until nine.
unto | preposition | (old-fashioned) to | He spoke unto the people.
up | adverb | to or in a higher place or level | Prices are going up.
up | adjective | awake and out of bed | Are the children up yet?
upon | preposition | (formal) on | The castle stands upon a hill.
versus | preposition | against, or compared with | Tonight it is Spain versus Italy.
via | preposition | by way of, or by means of | We flew to Rome via Paris.
with | preposition | together with, or having | I live with my parents.
with | preposition | using | Cut it with a knife.
within | preposition | inside the limits of a time, distance or place | We will reply within a week.
without | preposition | not having, using or doing | I drink coffee without sugar.
albeit | conjunction | (formal) although | He agreed, albeit slowly.
although | conjunction | in spite of the fact that | Although it was cold, we swam.
and | conjunction | joins words or ideas: also, or then | I bought bread and milk.
as if | conjunction | in a way that suggests that | It looks as if it will rain.
as long as | conjunction | on condition that | You can go as long as you call me.
as soon as | conjunction | immediately after | Call me as soon as you land.
as well as | conjunction | and also | She speaks French as well as Arabic.
because | conjunction | for the reason that | I stayed home because I was ill.
but | conjunction | introduces something different or unexpected | The room is small but bright.
but | preposition | except | Everyone but Sam came.
even if | conjunction | whether or not | I will go even if it snows.
even though | conjunction | in spite of the fact that | He kept going even though he was tired.
if | conjunction | on condition that; supposing that | If it rains, we will stay in.
if | conjunction | whether | Ask her if she is ready.
in order to | conjunction | with the purpose of | I left early in order to catch the bus.
lest | conjunction | (formal) to prevent the possibility that | She wrote it down lest she forget.
nor | conjunction | and not; used after ‘neither’ | It is neither hot nor cold.
or | conjunction | introduces another possibility | Would you like tea or coffee?
rather than | conjunction | in place of; and not | Let's walk rather than drive.
so | adverb | very, or to such a degree | I am so glad to see you.
so | conjunction | for that reason | I was tired, so I went to bed.
so that | conjunction | with the purpose or result that | Speak up so that we can hear.
than | conjunction | introduces the second part of a comparison | She is older than me.
though | conjunction | in spite of the fact that | Though he is young, he is wise.
though | adverb | however | It is hard work. I enjoy it, though.
unless | conjunction | except if | We will be late unless we hurry.
whenever | conjunction | at any time that, or every time that | Visit whenever you like.
whereas | conjunction | but in contrast | I like tea, whereas he prefers coffee.
whereby | conjunction | (formal) by which | We have a system whereby everyone takes turns.
wherein | conjunction | (formal) in which | It is a story wherein nothing happens.
whereupon | conjunction | (formal) and immediately after that | She sat down, whereupon the phone rang.
wherever | conjunction | in or to any place that | Sit wherever you like.
whether | conjunction | introduces a choice or doubt between possibilities | I don't know whether he is coming.
while | conjunction | during the time that; also, but in contrast | I read while I wait.
while | noun | a period of time | Let's rest for a while.
whilst | conjunction | another form of ‘while’, mainly British | He sang whilst he worked.
yet | adverb | until now, in questions and negative sentences | Have you eaten yet?
yet | conjunction | but even so | The plan is simple yet clever.
`;
