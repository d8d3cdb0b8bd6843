import { isRightToLeftText } from '@flashcard/core/model/languages';
import { mapValues } from '@flashcard/core/model/objects';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName, type TextVariant } from './theme';
import { createThemedStyles } from './themedStyles';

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

function scaleFont({ fontSize, lineHeight }: { fontSize: number; lineHeight: number }, scale: number) {
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

const useStyles = createThemedStyles(({ colors, textScale, isRightToLeft }) => {
  // Phones swap left and right in a right-to-left layout; browsers do not.
  const startsOnLeft = Platform.OS !== 'web' || !isRightToLeft;
  return {
    ...mapValues(typography, (font) => ({ ...scaleFont(font, textScale), flexShrink: 1, minWidth: 0 })),
    ...mapValues(colors, (color) => ({ color })),
    bold: { fontWeight: '600' },
    start: { textAlign: startsOnLeft ? 'left' : 'right' },
    end: { textAlign: startsOnLeft ? 'right' : 'left' },
    center: { textAlign: 'center' },
    leftToRight: { writingDirection: 'ltr' },
    rightToLeft: { writingDirection: 'rtl' },
  };
});

export function Text({ variant = 'body', color = 'text', isBold, align, lang, style, ...props }: TextProps) {
  const theme = useTheme();
  const styles = useStyles();
  const maxScale = props.maxFontSizeMultiplier ?? Infinity;
  const isRightToLeft =
    lang && typeof props.children === 'string' ? isRightToLeftText(props.children) : theme.isRightToLeft;
  const naturalAlign = isRightToLeft === theme.isRightToLeft ? 'start' : 'end';
  const languageProps = lang && lang !== 'auto' ? { lang, accessibilityLanguage: lang } : null;
  return (
    <NativeText
      {...languageProps}
      {...props}
      style={[
        styles[variant],
        styles[color],
        styles[align ?? naturalAlign],
        isRightToLeft ? styles.rightToLeft : styles.leftToRight,
        isBold && styles.bold,
        theme.textScale > maxScale && scaleFont(typography[variant], maxScale),
        Platform.OS === 'ios' && !!lang && { fontFamily: IOS_FONTS[lang] },
        style,
      ]}
    />
  );
}
