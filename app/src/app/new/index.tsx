export { NewWordbookScreen as default } from '../../features/wordbook/NewWordbookScreen';
