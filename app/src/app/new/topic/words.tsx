export { TopicReviewScreen as default } from '../../../features/wordlists/topic/TopicReviewScreen';
