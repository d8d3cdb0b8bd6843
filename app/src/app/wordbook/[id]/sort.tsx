export { QuickSortScreen as default } from '../../../features/quickSort/QuickSortScreen';
