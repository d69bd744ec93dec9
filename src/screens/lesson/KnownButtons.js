import { View } from 'react-native';
import { KnownButton } from '../../components/deck/KnownButton.js';

/**
 * Under a lesson's page. The whole lesson is offered on its first page alone.
 * @param {{ subjects: import('../../core/subject.js').Subject[], position: number }} props
 */
export const KnownButtons = ({ subjects, position }) => (
  <View>
    <KnownButton scope={[subjects[position]]} />
    {position === 0 && <KnownButton scope={subjects} label="I know this whole lesson" />}
  </View>
);
