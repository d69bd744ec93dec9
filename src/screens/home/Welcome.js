import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Headword } from '../../components/Headword.js';
import { Message } from '../../components/Message.js';
import { Page, Screen } from '../../components/Screen.js';
import { StudyPlanFields } from '../../components/StudyPlanFields.js';
import { changeSettings } from '../../context/settingsActions.js';
import { useAppDispatch, useSettings } from '../../context/storeHooks.js';
import { SPACE } from '../../context/theme.js';

export function Welcome() {
  const dispatch = useAppDispatch();
  const { targetLevel, newPerDay } = useSettings();
  const [plan, setPlan] = useState({ targetLevel, newPerDay });
  return (
    <Screen
      title="Welcome"
      footer={<Button label="Start learning" onPress={() => dispatch(changeSettings(plan))} />}
    >
      <Page>
        <View style={styles.greeting}>
          <Headword text="ようこそ" />
          <Message
            title="A few words every day"
            text="Learn words in short lessons, then review each one just before you would forget it."
          />
        </View>
        <StudyPlanFields plan={plan} onChange={(change) => setPlan({ ...plan, ...change })} />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ greeting: { paddingTop: SPACE.sm } });
