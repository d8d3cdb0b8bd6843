export { WordbookScreen as default } from '../../../features/wordbook/WordbookScreen';
