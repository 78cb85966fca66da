import { ScrollView } from 'react-native';
import { Column } from '../../components/Layout/Column';
import { DataGroup } from './DataGroup';
import { PremiumGroup } from './PremiumGroup';
import { RemindersGroup } from './RemindersGroup';

export const SettingsScreen = () => (
  <ScrollView>
    <Column $padding={12} $gap={20}>
      <RemindersGroup />
      <PremiumGroup />
      <DataGroup />
    </Column>
  </ScrollView>
);
