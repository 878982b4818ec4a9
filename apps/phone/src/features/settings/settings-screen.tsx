import type { Settings } from '@remote-mac/client';
import { spacing } from '@remote-mac/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { useClient, useServices } from '../../contexts';
import { useRootNavigation } from '../../navigation/routes';
import { Column } from '../../ui/column';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { LayoutModeControl } from '../../ui/layout-mode-control';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { TabHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useSaveAction } from '../../ui/use-save-action';
import { BiometricLockRow } from './biometric-lock-row';

export function SettingsScreen() {
  const client = useClient();
  const { appVersion } = useServices();
  const navigation = useRootNavigation();
  const settings = useSnapshot(client.settings.state);
  const { runSave, errorMessage } = useSaveAction();
  const saveSettings = (patch: Partial<Settings>) =>
    runSave(() => client.settings.updateSettings(patch));

  return (
    <Screen hasBottomInset={false}>
      <TabHeader title="Settings" />
      {errorMessage && (
        <Column style={styles.error}>
          <Notice tone="danger" message={errorMessage} />
        </Column>
      )}
      <ScreenBody>
        <Section>
          <Touchable
            aria-label={`Rename ${settings.displayName}`}
            onPress={() => navigation.navigate('RenamePhone')}
          >
            <Row
              title={settings.displayName}
              description="The name your desktops show"
              isProminent
              leading={<IconTile icon={Smartphone} />}
              trailing={<Icon icon={Pencil} />}
            />
          </Touchable>
        </Section>
        <Section title="Viewing">
          <View style={styles.layoutRow}>
            <Text>Default layout</Text>
            <LayoutModeControl
              label="Default layout"
              value={settings.defaultLayout}
              onChange={(defaultLayout) => saveSettings({ defaultLayout })}
            />
          </View>
          <SwitchRow
            title="Resize windows to this phone"
            description="Put back when you leave"
            value={settings.shouldResizeWindow}
            onChange={(shouldResizeWindow) => saveSettings({ shouldResizeWindow })}
          />
          <SwitchRow
            title="Show latency"
            value={settings.showLatency}
            onChange={(showLatency) => saveSettings({ showLatency })}
          />
        </Section>
        <Section title="Privacy">
          <BiometricLockRow
            value={settings.biometricLockEnabled}
            onChange={(biometricLockEnabled) => saveSettings({ biometricLockEnabled })}
          />
          <SwitchRow
            title="Anonymous diagnostics"
            description="Never titles, text or addresses"
            value={settings.diagnosticsEnabled}
            onChange={(diagnosticsEnabled) => saveSettings({ diagnosticsEnabled })}
          />
        </Section>
        <Section>
          <Touchable aria-label="About" onPress={() => navigation.navigate('About')}>
            <Row
              title="About"
              trailing={
                <>
                  <Text color="textSecondary">{appVersion}</Text>
                  <Icon icon={ChevronRight} />
                </>
              }
            />
          </Touchable>
        </Section>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: spacing.sm },
  layoutRow: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
