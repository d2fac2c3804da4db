import '@expo/metro-runtime';
// Before the app, because Gesture Handler reads the direction when it is imported.
import { directionProps } from './layoutDirection';
import { registerRootComponent } from 'expo';
import { FivebarRoot } from 'fivebar/src/FivebarRoot';
import { StyleSheet, View } from 'react-native';
import { ignoreRetargetedClicks } from './ignoreRetargetedClicks';
import { loadFonts } from './loadFonts';
import { getPageElement } from './pageElements';
import { getScenario } from './scenarios';
import { createPreviewServices } from './services/previewServices';
import { createMemoryStorage, loadPersistentStorage } from './services/storage';

const styles = StyleSheet.create({ root: { flex: 1 } });

async function loadServices(scenarioName: string | null) {
  if (scenarioName === null) {
    return createPreviewServices(await loadPersistentStorage());
  }
  const runScenario = getScenario(scenarioName);
  const services = createPreviewServices(await createMemoryStorage());
  await runScenario(services);
  return services;
}

async function startPreview() {
  ignoreRetargetedClicks();
  const query = new URLSearchParams(location.search);
  document.body.classList.toggle(
    'simulated-insets',
    query.get('insets') === '1',
  );

  const [services] = await Promise.all([
    loadServices(query.get('scenario')),
    loadFonts(),
  ]);
  registerRootComponent(() => (
    <View style={styles.root} {...directionProps}>
      <FivebarRoot services={services} />
    </View>
  ));
}

startPreview().catch((error: unknown) => {
  getPageElement('splash').textContent =
    `The preview could not start. ${String(error)}`;
});
