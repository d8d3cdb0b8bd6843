export { TopicScreen as default } from '../../../features/wordlists/topic/TopicScreen';
