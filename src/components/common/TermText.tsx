import {StyleSheet, Text} from 'react-native';
import {useOverlays} from '../../contexts/OverlayContext';
import {splitAtTerms} from '../../i18n/glossary/splitAtTerms';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {AppText, type AppTextProps} from './AppText';

/**
 * Text whose tax terms are underlined and open their gloss. Use AppText instead for text that a
 * user typed, and inside a button.
 */
export function TermText({children, ...props}: AppTextProps & {children: string}) {
  const styles = useStyles();
  const {showTerm} = useOverlays();
  return (
    <AppText {...props}>
      {splitAtTerms(children).map(({text, termId}) =>
        termId ? (
          <Text key={termId} role="link" style={styles.term} onPress={() => showTerm(termId)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    term: {
      textDecorationLine: 'underline',
      textDecorationStyle: 'dotted',
      textDecorationColor: colors.progress,
    },
  }),
);
