import { ScrollView } from 'react-native';
import { version } from '../../../package.json';
import { Column } from '../../components/Layout/Column';
import { Text } from '../../components/Texts/Text';
import { useApp } from '../../providers/AppProvider';
import { DataGroup } from './DataGroup';
import { LimitGroup, PremiumGroup } from './PremiumGroup';
import { RemindersGroup } from './RemindersGroup';

export const SettingsScreen = () => (
  // The padding lets the last row scroll clear of a notice.
  <ScrollView contentContainerStyle={{ paddingBottom: 40 }}>
    <Column $padding={12} $gap={20}>
      <RemindersGroup />
      {useApp().premiumOnSale ? <PremiumGroup /> : <LimitGroup />}
      <DataGroup />
      <Text $size="tab" $tone="muted" $center>
        v{version}
      </Text>
    </Column>
  </ScrollView>
);
