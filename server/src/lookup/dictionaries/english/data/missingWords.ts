/** Model-written everyday words and senses that WordNet lacks. */
export const missingWords = `
ah | interjection | shows pleasure, surprise or understanding | Ah, now I see.
aha | interjection | shows that you have just found or understood something | Aha, here it is!
bye | interjection | (informal) goodbye | Bye, see you tomorrow! | farewell remark
goodbye | interjection | said when leaving someone | She waved and said goodbye. | farewell remark
goodnight | interjection | said when leaving in the evening or going to bed | Goodnight, sleep well.
gosh | interjection | shows surprise | Gosh, it's late!
hello | interjection | used to greet someone or to answer the phone | Hello, how are you? | expression of greeting
hey | interjection | (informal) used to get attention or to greet someone | Hey, wait for me!
hi | interjection | (informal) hello | Hi, I'm Maria. | expression of greeting
hmm | interjection | shows that you are thinking or unsure | Hmm, let me see.
huh | interjection | (informal) shows that you did not hear or understand | Huh? What did you say?
nope | interjection | (informal) no | Nope, not today.
oh | interjection | shows surprise, disappointment or understanding | Oh, I didn't know that.
oops | interjection | said after a small mistake or accident | Oops, I dropped it.
ouch | interjection | said on feeling sudden pain | Ouch, that hurt!
please | interjection | makes a request polite | Please sit down.
ugh | interjection | shows disgust | Ugh, this milk is sour.
um | interjection | a sound made while thinking what to say | Um, I'm not sure.
wow | interjection | shows surprise or admiration | Wow, what a view!
yeah | interjection | (informal) yes | Yeah, I think so.
yep | interjection | (informal) yes | Yep, that's right.
yes | interjection | used to agree, accept or give a positive answer | Yes, I'd love to. | an affirmative
anytime | adverb | at any time | Call me anytime.
circa | preposition | approximately; used before a date | It was built circa 1850.
mine | pronoun | the one or ones belonging to me | That bag is mine.
mine | noun | a deep hole from which coal, gold or other minerals are dug | He works in a coal mine. | excavation in the earth
plus | preposition | with the addition of | Two plus two is four.
till | preposition | up to the time of; until | Wait till tomorrow.
including | preposition | having as one part | Six people came, including me.
concerning | preposition | (formal) on the subject of | I have a question concerning my bill.
app | noun | a program for a phone or computer | Download the app to book a ticket.
ceasefire | noun | an agreement to stop fighting | Both sides agreed to a ceasefire.
chatbot | noun | a computer program that holds conversations with people | A chatbot answered my question.
counterparty | noun | the other side in a contract or financial deal | The counterparty failed to pay.
coworker | noun | a person who works with you | I had lunch with a coworker.
cryptocurrency | noun | digital money that is not issued by a bank or government | The shop accepts cryptocurrency.
cybersecurity | noun | the protection of computers and data from attack | She works in cybersecurity.
e-book | noun | a book that is read on a screen | I bought the e-book.
emoji | noun | a small picture used in a message to show a feeling or an idea | He replied with a smiling emoji.
flextime | noun | a system in which employees choose when to start and finish work | The company offers flextime.
hashtag | noun | a word after the sign # that marks the topic of an online post | Add a hashtag to your photo.
hoodie | noun | a sweatshirt with a hood | She wore a blue hoodie.
hotline | noun | a phone number for quick help or information | Call our hotline at any time.
inbox | noun | the place where new messages arrive | My inbox is full.
influencer | noun | a person who promotes things to many followers online | The brand hired an influencer.
keyword | noun | a word used to search for information | Type a keyword into the box.
livestream | noun | video shown on the internet as it happens | We watched a livestream of the concert.
login | noun | the name and password that open an account, or the act of entering them | I forgot my login.
multitask | verb | do several things at the same time | It is hard to multitask.
onboard | adjective | carried or provided on a ship, aircraft or vehicle | The train has an onboard cafe.
payout | noun | a large sum of money that is paid to someone | They received an insurance payout.
policymaker | noun | a person who decides the plans of a government or organization | Every policymaker should read it.
programmable | adjective | able to be given instructions to follow automatically | We have a programmable heater.
refundable | adjective | able to be paid back | The deposit is refundable.
reinvest | verb | put profits back into a business or investment | They reinvest most of their earnings.
screenshot | noun | a picture of what a screen shows | Send me a screenshot.
selfie | noun | a photo that you take of yourself | We took a selfie on the bridge.
smartphone | noun | a mobile phone that runs apps and uses the internet | I read the news on my smartphone.
smartwatch | noun | a watch that runs apps | Her smartwatch counts her steps.
social media | noun | websites and apps on which people share messages and pictures | The news spread on social media.
sweaty | adjective | wet with sweat | My hands are sweaty.
tablet | noun | a small, flat computer with a touch screen | He reads on his tablet.
tablet | noun | a small, hard piece of medicine | Take one tablet after meals. | dose of medicine
text | noun | written or printed words | Read the text and answer the questions. | words of something written
text | verb | send a written message by phone | Text me when you arrive.
timescale | noun | the length of time that something takes | What is the timescale for the work?
username | noun | the name that identifies you on a computer or website | Enter your username.
videoconference | noun | a meeting held by video between people in different places | We held a videoconference.
vlog | noun | a blog made of videos | She has a travel vlog.
webinar | noun | a talk or class given on the internet | Join our free webinar.
`;
