import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { highlightOf, Sentence } from '../../components/japanese/Sentence.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Panel } from '../../components/ui/Panel.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useKeys } from '../../context/host/useKeys.js';
import { isPlaying, usePlayer } from '../../context/listen/usePlayer.js';
import { useStepDone } from '../../context/plan/useStepDone.js';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { PlayerOptions } from './PlayerOptions.js';

const STATUS = {
  ready: 'Listen, then say it in the pause.',
  speaking: 'Listen',
  yourTurn: 'Your turn: say it',
  paused: 'Paused',
  left: 'It stopped when you left the app.',
  failed: 'The voice failed. Press Play to go on.',
  ended: 'That was the last one.',
};

/** @param {{ title: string, lines: import('../../core/listen/playlist.js').Line[], onBack: () => void }} props */
export function Player({ title, lines, onBack }) {
  const { colors } = useTheme();
  const [options, setOptions] = useState({ loops: false, isSlow: false, hidesText: false });
  const { at, phase, toggle, skipTo } = usePlayer(lines, options);
  useKeys({ ' ': toggle });
  const { item } = lines[at];
  const count = lines[lines.length - 1].item + 1;
  const playing = isPlaying(phase);
  useStepDone('listen', at === lines.length - 1 && phase === 'yourTurn');

  const footer = (
    <>
      <PlayerOptions options={options} onChange={setOptions} />
      <View style={styles.controls}>
        <IconButton
          label="Previous"
          icon={SkipBack}
          repeats="skip"
          disabled={item === 0}
          onPress={() => skipTo(item - 1)}
        />
        <Button
          label={playing ? 'Pause' : 'Play'}
          icon={playing ? Pause : Play}
          onPress={toggle}
          style={styles.fill}
        />
        <IconButton
          label="Next"
          icon={SkipForward}
          repeats="skip"
          disabled={item + 1 === count}
          onPress={() => skipTo(item + 1)}
        />
      </View>
    </>
  );
  return (
    <Screen title="Listen and repeat" onBack={onBack} footer={footer}>
      <Page key={item} contentContainerStyle={styles.page}>
        <AppText variant="small" color="muted" centered>
          {`${title} · ${item + 1} of ${count}`}
        </AppText>
        <Panel style={styles.card}>
          {lines.map(
            (line, place) =>
              line.item === item &&
              !options.hidesText && (
                <View
                  key={place}
                  aria-current={place === at}
                  style={[
                    styles.line,
                    playing && place === at && { backgroundColor: highlightOf(colors) },
                  ]}
                >
                  <Sentence
                    segments={line.segments}
                    variant={lines[place - 1]?.item === item ? 'sentence' : 'longHeadword'}
                  />
                  <AppText color="muted" centered>
                    {line.english}
                  </AppText>
                </View>
              ),
          )}
          {/* A screen reader would talk over the voice, so only a stop is announced. */}
          <AppText
            role={playing ? undefined : 'status'}
            bold
            centered
            color={phase === 'yourTurn' ? 'green' : 'muted'}
          >
            {STATUS[phase]}
          </AppText>
        </Panel>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  card: { flexGrow: 1, justifyContent: 'center' },
  line: { alignItems: 'center', padding: SPACE.sm, borderRadius: RADIUS.md },
  controls: { flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
});
