import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/ui/AppText.js';
import { ExternalLink } from '../../components/ui/ExternalLink.js';
import { Headword } from '../../components/japanese/Headword.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { useContentInfo } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { countOf } from '../../core/text/wording.js';
import { CREDITS, TUBELEX_NOTICE } from './credits.js';
import { OPEN_JTALK_NOTICE } from './openJtalkNotice.js';

/** @param {import('../../navigations/routes.js').StackProps<'About'>} props */
export function AboutScreen({ navigation }) {
  const { dictionaryDate, entryCount } = useContentInfo();
  const source = dictionaryDate ? `JMdict of ${dictionaryDate}` : 'Starter dictionary';
  return (
    <Screen title="About" onBack={navigation.goBack}>
      <Page>
        <View>
          <Headword text="ことば" />
          <Message
            title={`Kotoba Note ${version}`}
            text={`${source}, ${countOf(entryCount, 'word')}. No account: what you study stays on this device.`}
          />
        </View>
        {CREDITS.map(({ title, text, links }) => (
          <Section key={title} title={title}>
            <View>
              <AppText>{text}</AppText>
              <View style={styles.links}>
                {links.map((link) => (
                  <ExternalLink key={link.url} {...link} />
                ))}
              </View>
            </View>
          </Section>
        ))}
        <AppText variant="caption" color="muted">
          {TUBELEX_NOTICE}
        </AppText>
        <AppText variant="caption" color="muted">
          {OPEN_JTALK_NOTICE}
        </AppText>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
});
