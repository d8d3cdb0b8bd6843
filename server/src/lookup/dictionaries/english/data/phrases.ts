/** Model-written definitions of phrasal verbs and fixed phrases that WordNet lacks or words obscurely. */
export const phrases = `
a lot of | determiner | a large number or amount of | We have a lot of time.
be about to | verb | be going to do something very soon | The film is about to start.
break down | verb | stop working | The car broke down on the way. | stop operating or functioning
break the ice | verb | help people who have just met to feel relaxed | He told a joke to break the ice.
call off | verb | cancel something that was planned | They called off the match. | postpone indefinitely
carry on | verb | continue | Please carry on with your work. | keep or maintain in unaltered
catch up with | verb | reach someone who is ahead of you | Go on, I'll catch up with you.
come back | verb | return to a place | Come back soon! | be restored
come down with | verb | become ill with | She came down with a cold.
come on | expression | used to tell someone to hurry or to try harder | Come on, we're late!
come up with | verb | think of an idea or an answer | She came up with a good plan.
consist of | verb | be made of | The team consists of five people.
cut down on | verb | use, eat or do less of | I am trying to cut down on sugar.
deal with | verb | take action to solve or manage | I'll deal with the problem.
excuse me | expression | a polite way to get attention, interrupt or apologize | Excuse me, where is the station?
get along | verb | have a friendly relationship | My sisters get along well. | have smooth relations
get away with | verb | do something wrong and not be punished | You won't get away with this.
get on with | verb | have a friendly relationship with | I get on with my neighbors.
get on with | verb | continue doing | Get on with your work.
get over | verb | feel better after an illness or a bad experience | It took a week to get over the flu. | improve in health
get up | verb | leave your bed after sleeping | I get up at seven. | out of bed
get used to | verb | become familiar with something so that it seems normal | You will get used to the cold.
give up | verb | stop trying | Don't give up; you're nearly there. | admit defeat
give up | verb | stop doing or having something | He gave up smoking. | put an end to a state
go back | verb | return to a place | I want to go back to Rome.
go off | verb | explode, or suddenly make a loud noise | My alarm went off at six. | be discharged or activated
go over | verb | check or study carefully | Let's go over the plan again. | examine so as to determine
had better | expression | should; used to give strong advice | You had better leave now.
have to | verb | need to; must | I have to work tomorrow.
keep up with | verb | move or progress as fast as | I can't keep up with you.
listen to | verb | pay attention to a sound or a speaker | I listen to music on the bus.
look after | verb | take care of | Can you look after my cat? | keep under careful scrutiny
look forward to | verb | feel happy about something that is going to happen | I look forward to meeting you.
look out for | verb | try to notice, or take care of | Look out for ice on the road.
look up | verb | search for information in a book or online | Look up the word in a dictionary. | seek information
make up | verb | invent a story or an excuse | He made up an excuse. | artificial or untrue
make up | verb | become friends again after an argument | They argued but soon made up. | come to terms
make up for | verb | do something good that balances something bad | I'll make up for the lost time.
pay attention to | verb | watch, listen to or think about carefully | Pay attention to the signs.
pick up | verb | lift something | Pick up your toys. | take and lift upward
pick up | verb | collect someone or something | I'll pick you up at six. | gather or collect
put away | verb | return something to the place where it is kept | Put away your books.
put up with | verb | accept something unpleasant without complaining | I can't put up with this noise.
run into | verb | meet someone by chance | I ran into an old friend. | come together
run out of | verb | have no more of | We have run out of milk.
stand up for | verb | defend or support | Stand up for your friends.
such as | expression | for example | I like fruit such as pears.
take care of | verb | keep safe and well, or be responsible for | She takes care of her father.
take off | verb | remove a piece of clothing | Take off your coat. | remove clothes
take off | verb | leave the ground and begin to fly | The plane took off on time. | depart from the ground
take part in | verb | be one of the people who do an activity | She took part in the race.
take up | verb | start a new hobby or activity | She took up tennis last year. | turn one's interest
take up | verb | fill an amount of space or time | The piano takes up half the room. | take up time or space
used to | expression | shows that something happened often or was true in the past | I used to live here.
used to | adjective | familiar with something so that it seems normal | I am used to the noise.
wait for | verb | stay until someone comes or something happens | We waited for the bus.
wake up | verb | stop sleeping | I wake up early. | stop sleeping
work out | verb | exercise | I work out twice a week. | do physical exercise
work out | verb | find an answer by thinking or calculating | Can you work out the cost? | find the solution
`;
