import { AppText } from '../ui/AppText.js';

/**
 * A memory aid. What stands in braces is picked out: a kanji's parts, or a kana's sound.
 * @param {{ text: string } & import('../ui/AppText.js').AppTextProps} props
 */
export const Aid = ({ text, ...look }) => (
  <AppText {...look}>
    {text.split(/[{}]/).map((piece, at) =>
      at % 2 ? (
        <AppText key={at} {...look} color="primary" bold>
          {piece}
        </AppText>
      ) : (
        piece
      ),
    )}
  </AppText>
);
