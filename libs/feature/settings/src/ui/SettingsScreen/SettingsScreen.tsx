import { formatCount } from '@fivebar/shared-domain';
import type { ScreenProps } from '@fivebar/shared-navigation';
import { useActions, useAppState } from '@fivebar/shared-store';
import {
  BottomInsetSpacer,
  layoutStyles,
  ListRow,
  Panel,
  ScreenContainer,
  ScreenHeader,
  SectionLabel,
  SegmentedControl,
  SwitchRow,
  Typography,
} from '@fivebar/shared-ui';
import { ScrollView, View } from 'react-native';
import { DataPanel } from '../DataPanel/DataPanel';
import { PalettePicker } from '../PalettePicker/PalettePicker';
import { styles } from './SettingsScreen.styles';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const TOGGLES = [
  { key: 'haptics', label: 'Haptics', icon: 'vibrate' },
  {
    key: 'keepAwake',
    label: 'Keep screen awake',
    icon: 'lightbulb-on-outline',
  },
  { key: 'compact', label: 'Compact layout', icon: 'view-grid-outline' },
  { key: 'showEmoji', label: 'Show emoji', icon: 'emoticon-outline' },
  {
    key: 'confirmResets',
    label: 'Reset confirmations',
    icon: 'help-circle-outline',
  },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { updateSettings } = useActions();
  const settings = useAppState((state) => state.settings);
  const quickValueCount = useAppState((state) => state.quickValues.length);

  return (
    <ScreenContainer isEdgeToEdge>
      <ScreenHeader title="Settings" navigationButton="back" />
      <ScrollView
        contentContainerStyle={[layoutStyles.screenContent, styles.content]}
      >
        <View>
          <SectionLabel>Theme</SectionLabel>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
        </View>

        <View>
          <SectionLabel>During play</SectionLabel>
          <Panel>
            {TOGGLES.map(({ key, label, icon }) => (
              <SwitchRow
                key={key}
                label={label}
                icon={icon}
                value={settings[key]}
                onChange={(value) => updateSettings({ [key]: value })}
              />
            ))}
            <ListRow
              label="Quick values"
              icon="flash-outline"
              detail={formatCount(quickValueCount, 'chip')}
              hasChevron
              onPress={() => navigation.navigate('QuickValues')}
            />
          </Panel>
        </View>

        <View>
          <SectionLabel>Palette</SectionLabel>
          <PalettePicker />
        </View>

        <View>
          <SectionLabel>Your data</SectionLabel>
          <DataPanel />
          <Typography variant="caption" tone="muted" style={styles.footnote}>
            A backup is one file with your groups, history and settings.
            Restoring it never overwrites a group.
          </Typography>
          <BottomInsetSpacer />
        </View>
      </ScrollView>
    </ScreenContainer>
  );
}
