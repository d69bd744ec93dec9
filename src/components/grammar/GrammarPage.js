import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { FORM_POINTS } from '../../core/conjugation/forms.js';
import { grammarItem, patternText, segmentsOf } from '../../core/grammar/point.js';
import { DrillButton } from '../conjugation/DrillButton.js';
import { Badges } from '../dictionary/Badges.js';
import { ExampleRow } from '../japanese/ExampleRow.js';
import { Sentence } from '../japanese/Sentence.js';
import { LinkRow } from '../kanji/LinkRow.js';
import { AfterFirstPaint } from '../ui/AfterFirstPaint.js';
import { AppText } from '../ui/AppText.js';
import { Panel } from '../ui/Panel.js';
import { Section } from '../ui/Section.js';
import { PointRow } from './PointRow.js';
import { Prose } from './Prose.js';

/** @import { Point } from '../../core/grammar/point.js' */

/** So many characters fit on one line of a small phone, in the larger type. */
const LONGEST_LARGE = 9;

/** The pattern and its meaning, then what it means in full and how it is made. @param {{ point: Point }} props */
export const PointExplained = ({ point }) => (
  <>
    <Panel style={styles.heading}>
      <Sentence
        segments={segmentsOf(point.pattern)}
        variant={patternText(point).length > LONGEST_LARGE ? 'listWord' : 'longHeadword'}
      />
      <AppText variant="lead" centered>
        {point.meaning}
      </AppText>
      <Badges level={point.level} />
    </Panel>
    <Prose markup={point.explanation} />
    <Section title="How it is made">
      <View style={styles.ways}>
        {point.attaches.map((way) => (
          <Prose key={way} markup={way} />
        ))}
      </View>
    </Section>
  </>
);

/** A point on its own screen, and in a lesson. @param {{ point: Point }} props */
export const GrammarPage = ({ point }) => (
  <>
    <PointExplained point={point} />
    <AfterFirstPaint>
      <Section title="Examples">
        {point.sentences.map(({ example }, index) => (
          <ExampleRow key={index} example={example} />
        ))}
      </Section>
      {FORM_POINTS.includes(point.id) && <DrillButton point={point.id} />}
      {point.confused.length > 0 && (
        <Section title="Not to be confused with">
          {point.confused.map((other) => (
            <View key={other.id} style={styles.ways}>
              <LinkRow item={grammarItem(other.id)}>
                <PointRow point={other} />
              </LinkRow>
              <Prose markup={other.difference} color="muted" />
            </View>
          ))}
        </Section>
      )}
    </AfterFirstPaint>
  </>
);

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACE.sm },
  ways: { gap: SPACE.xs },
});
