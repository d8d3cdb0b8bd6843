import { useTranslation } from 'react-i18next';
import { getLanguageName } from '../../ui/LanguagePicker';
import { SelectRow } from '../../ui/SelectRow';

/** WHATWG labels, with languages that are typically saved in them. */
const languagesByEncoding = {
  'UTF-8': [],
  'Windows-1252': ['en', 'de', 'es', 'fr', 'pt'],
  Shift_JIS: ['ja'],
  GBK: ['zh-Hans'],
  Big5: ['zh-Hant'],
  'EUC-KR': ['ko'],
  'Windows-1250': ['pl', 'cs', 'hu'],
  'Windows-1251': ['ru', 'uk'],
  'Windows-1253': ['el'],
  'Windows-1254': ['tr'],
  'Windows-1255': ['he'],
  'Windows-1256': ['ar', 'fa'],
  'Windows-1257': ['lt', 'lv', 'et'],
  'Windows-1258': ['vi'],
  'Windows-874': ['th'],
  'EUC-JP': ['ja'],
  Macintosh: [],
  'UTF-16LE': [],
  'UTF-16BE': [],
};

/** `value` is undefined until the learner chooses, which means UTF-8. */
export function EncodingRow({
  value = 'UTF-8',
  onChange,
}: {
  value?: string;
  onChange: (encoding: string) => void;
}) {
  const { t } = useTranslation();
  const options = Object.entries(languagesByEncoding).map(([encoding, tags]) => ({
    value: encoding,
    label: encoding,
    description: tags.map((tag) => getLanguageName(tag, t)).join(', '),
  }));
  return <SelectRow title={t('import.encoding')} options={options} value={value} onChange={onChange} />;
}
