import { isRightToLeftText } from '@flashcard/core/model/languages';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { typography, useTheme, type ColorName, type TextVariant } from './theme';

type Alignment = 'start' | 'center' | 'end';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  /** Defaults to the reading direction of the text if `lang` is given, otherwise of the interface. */
  align?: Alignment;
  /** The language of a learner's text. It selects glyph forms and the screen reader's voice. */
  lang?: string;
}

// iOS chooses Han glyph forms by the device's language unless the font is named.
const IOS_FONTS: Record<string, string> = {
  ja: 'Hiragino Sans',
  'zh-Hans': 'PingFang SC',
  'zh-Hant': 'PingFang TC',
  yue: 'PingFang HK',
};

function getTextAlign(align: Alignment, isRightToLeftLayout: boolean): TextStyle['textAlign'] {
  if (align === 'center') return 'center';
  // Phones swap left and right in a right-to-left layout; browsers do not.
  const startsOnLeft = Platform.OS !== 'web' || !isRightToLeftLayout;
  return (align === 'start') === startsOnLeft ? 'left' : 'right';
}

export function Text({ variant = 'body', color = 'text', isBold, align, lang, style, ...props }: TextProps) {
  const theme = useTheme();
  const scale = Math.min(theme.textScale, props.maxFontSizeMultiplier ?? Infinity);
  const isRightToLeft =
    lang && typeof props.children === 'string' ? isRightToLeftText(props.children) : theme.isRightToLeft;
  const naturalAlign = isRightToLeft === theme.isRightToLeft ? 'start' : 'end';
  const languageProps = lang && lang !== 'auto' ? { lang, accessibilityLanguage: lang } : null;
  const textStyle: TextStyle = {
    color: theme.colors[color],
    fontSize: typography[variant].fontSize * scale,
    lineHeight: typography[variant].lineHeight * scale,
    fontWeight: isBold ? '600' : '400',
    fontFamily: Platform.OS === 'ios' && lang ? IOS_FONTS[lang] : undefined,
    textAlign: getTextAlign(align ?? naturalAlign, theme.isRightToLeft),
    writingDirection: isRightToLeft ? 'rtl' : 'ltr',
    flexShrink: 1,
    minWidth: 0,
  };
  return <NativeText {...languageProps} {...props} style={[textStyle, style]} />;
}
