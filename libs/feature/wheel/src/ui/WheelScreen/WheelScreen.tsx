import {
  Panel,
  PillButton,
  ScreenContainer,
  ScreenHeader,
  useIsShortWindow,
} from '@fivebar/shared-ui';
import { ScrollView, View } from 'react-native';
import { useWheelSpin } from '../../hooks/useWheelSpin';
import { Wheel } from '../Wheel/Wheel';
import { WheelResult } from '../WheelResult/WheelResult';
import { styles } from './WheelScreen.styles';

export function WheelScreen() {
  const isShortWindow = useIsShortWindow();
  const {
    counters,
    pickedCounter,
    isSpinning,
    canSpin,
    rotationStyle,
    startSpin,
  } = useWheelSpin();

  const controls = (
    <View style={styles.controls}>
      <WheelResult
        pickedCounter={pickedCounter}
        counterCount={counters.length}
        isSpinning={isSpinning}
      />
      <PillButton
        icon="rotate-right"
        label={pickedCounter ? 'Spin again' : 'Spin'}
        isDisabled={!canSpin}
        onPress={startSpin}
      />
    </View>
  );

  return (
    <ScreenContainer footer={!isShortWindow && controls} footerVariant="panel">
      <ScreenHeader title="Random wheel" />
      <View style={[styles.body, isShortWindow && styles.shortBody]}>
        <Wheel
          counters={counters}
          rotationStyle={rotationStyle}
          onPress={startSpin}
        />
        {isShortWindow && (
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.sideColumn}
            contentContainerStyle={styles.sideColumnContent}
          >
            <Panel style={styles.sidePanel}>{controls}</Panel>
          </ScrollView>
        )}
      </View>
    </ScreenContainer>
  );
}
