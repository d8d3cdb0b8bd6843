/** Model-written plain definitions of everyday nouns whose first WordNet sense is technical or unusual. */
export const plainNouns = `
address | noun | the details of where someone lives or where messages can be sent | What is your address? | place where a person or organization can be found
agent | noun | a person who does business for someone else | Ask your travel agent. | representative who acts on behalf
alarm | noun | a device or sound that warns or wakes people | I set my alarm for six. | device that signals
animal | noun | a living creature, such as a dog, bird or fish | The zoo has many animals. | living organism
appointment | noun | an arrangement to meet someone at a set time | I have a dentist's appointment. | meeting arranged in advance
bath | noun | a wash in a large tub of water, or the tub itself | I had a hot bath. | soaking and washing
bird | noun | an animal with feathers and wings that lays eggs | A bird sang in the tree. | warm-blooded egg-laying
bitch | noun | a female dog | The bitch fed her puppies.
bitch | noun | (offensive) a very rude word for a woman
bowl | noun | a deep, round dish | Have a bowl of soup. | round vessel
cake | noun | a sweet baked food made of flour, eggs and sugar | She baked a birthday cake. | baked goods
cat | noun | a small furry animal that is often kept as a pet | The cat is asleep on the sofa. | feline mammal
chicken | noun | a farm bird kept for its eggs and meat | They keep chickens. | domestic fowl
chocolate | noun | a sweet brown food made from cocoa beans | I bought a bar of chocolate. | food made from roasted
church | noun | a building in which Christians worship | The church bells rang. | place for public
circle | noun | a perfectly round shape | Draw a circle. | ellipse
cloud | noun | a white or gray mass of tiny water drops in the sky | A cloud covered the sun. | visible mass of water
college | noun | a place where people study after high school | She goes to college in Boston. | created to educate
color | noun | red, blue, green or another such quality that you see | What color is your car? | visual attribute
colour | noun | red, blue, green or another such quality that you see | What colour is your car? | visual attribute
computer | noun | an electronic machine that stores and works with information | Turn on the computer. | machine for performing
dog | noun | an animal that barks and is often kept as a pet | I walk my dog every morning. | genus Canis
egg | noun | an oval object laid by a bird and often eaten as food | I had a boiled egg. | oval reproductive body
elephant | noun | a very large gray animal with a long trunk | The elephant lifted its trunk. | pachyderm
fish | noun | an animal that lives in water and swims with fins | We saw a fish in the pond. | cold-blooded aquatic
food | noun | things that people and animals eat | The food here is good. | can be metabolized
form | noun | a type of something | Walking is a form of exercise. | category of things
form | noun | a document with spaces for answers | Please fill in this form. | printed document
fruit | noun | the part of a plant that holds the seeds and is often sweet to eat | Eat more fresh fruit. | ripened reproductive
ghost | noun | the spirit of a dead person that some people believe they see | He told a story about a ghost. | visible disembodied
glass | noun | the hard, clear material of windows and bottles | The door is made of glass. | brittle transparent
glass | noun | a container for drinking, made of glass | Fill my glass, please. | container made of glass
glove | noun | a piece of clothing that covers the hand | Wear your gloves; it's cold. | covers the hand
gold | noun | a valuable yellow metal | The ring is made of gold. | soft yellow malleable
hand | noun | the part of the body at the end of the arm | Raise your hand. | prehensile
heart | noun | the organ that pumps blood around the body | My heart was beating fast. | hollow muscular organ
home | noun | the place where you live | Welcome to my home. | where you live at a particular time
horse | noun | a large animal that people ride | She can ride a horse. | solid-hoofed
idea | noun | a thought, plan or suggestion | That's a good idea. | content of cognition
information | noun | facts or details about something | I need more information. | message received
knowledge | noun | what a person knows from learning or experience | She has a good knowledge of history. | psychological result
line | noun | a long, thin mark | Draw a straight line. | mark that is long
list | noun | a set of items written one after another | Make a shopping list. | ordered array
money | noun | the coins, notes or funds used to buy things | I don't have much money. | most common medium
number | noun | a word or sign that shows an amount, such as 5 | Pick a number from one to ten. | concept of quantity
part | noun | one of the pieces that make a whole | This is the best part of the film. | something determined in relation
party | noun | an event at which people meet to have fun | Come to my birthday party. | occasion on which people can assemble
plant | noun | a living thing with leaves and roots | Water the plants. | living organism
plate | noun | a flat dish for food | Put the cake on a plate. | dish on which food
point | noun | an idea that someone states, or the purpose of something | That's a good point. | brief version of the essential
price | noun | the amount of money that something costs | What is the price of this coat? | amount of money needed
queen | noun | a woman who rules a country, or the wife of a king | The queen opened the hospital. | female sovereign
respect | noun | admiration or polite regard for someone | I have great respect for her. | attitude of admiration
screw | noun | a metal pin with a spiral ridge that is turned to fasten things | Tighten the screw. | fastener with a tapered
screw | verb | fasten by turning | Screw the lid on. | tighten or fasten
sheep | noun | a farm animal kept for its wool and meat | Sheep were grazing on the hill. | woolly
story | noun | a description of real or imagined events | Tell me a story. | tells the particulars
thing | noun | an object, action or idea that is not named | What is that thing on the shelf? | entity that is not named
tiger | noun | a large wild cat with orange and black stripes | The tiger hunts at night. | large feline
time | noun | what is measured in minutes, hours and years | I don't have much time. | continuum of experience
time | noun | an occasion | This is my first time here. | instance or single occasion
university | noun | a place where people study for a degree and do research | He teaches at the university. | large and diverse institution
water | noun | the clear liquid that falls as rain and that people drink | Can I have a glass of water? | binary compound
world | noun | the earth with all its people and places | She has traveled around the world. | 3rd planet
`;
