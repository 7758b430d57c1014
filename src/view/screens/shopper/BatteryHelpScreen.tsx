import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Button,
  ChipRow,
  createThemedStyles,
  ListGroup,
  ListRow,
  Note,
  radii,
  Screen,
  Text,
} from '@/design-system';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useDeviceServices } from '@/services';
import { IntroductionHero, StackHeader } from '@/view/elements';

const STEPS_BY_BRAND = {
  tecno: ['optimization', 'batteryLab', 'autoStart', 'lockInRecents'],
  itel: ['optimization', 'powerSaving', 'autoStart', 'lockInRecents'],
  samsung: ['optimization', 'neverSleep', 'powerSaving'],
  other: ['optimization', 'backgroundData', 'powerSaving'],
} as const;

type Brand = keyof typeof STEPS_BY_BRAND;

const BRANDS = Object.keys(STEPS_BY_BRAND) as Brand[];

export function BatteryHelpScreen(): ReactNode {
  const { t } = useTranslation('shopper');
  const styles = useStyles();
  const { appLauncher, powerManager } = useDeviceServices();
  const isForeground = useIsForeground();
  const [isOptimized, setIsOptimized] = useState(true);
  const [brand, setBrand] = useState(
    BRANDS.find(name => powerManager.brand.includes(name)) ?? 'other',
  );

  useEffect(() => {
    if (isForeground) {
      powerManager.isBatteryOptimizationEnabled().then(setIsOptimized);
    }
  }, [isForeground, powerManager]);

  return (
    <Screen
      header={<StackHeader title={t('battery.title')} />}
      footer={
        <Button
          label={t('battery.action')}
          icon={Settings}
          onPress={() => appLauncher.openBatterySettings()}
        />
      }
    >
      <IntroductionHero
        illustration="battery"
        title={t('battery.headline')}
        message={t('battery.message')}
      />
      <ChipRow
        label={t('battery.brandLabel')}
        options={BRANDS.map(value => ({ value, label: t(`battery.brands.${value}`) }))}
        value={brand}
        onChange={setBrand}
      />
      <ListGroup>
        {STEPS_BY_BRAND[brand].map((step, index) => (
          <ListRow
            key={step}
            leading={
              <View style={styles.stepNumber}>
                <Text variant="label" color="accent">
                  {index + 1}
                </Text>
              </View>
            }
            title={t(`battery.steps.${step}.title`)}
            subtitle={t(`battery.steps.${step}.message`)}
            trailing={
              step === 'optimization' &&
              !isOptimized && <Badge tone="success" label={t('battery.done')} />
            }
          />
        ))}
      </ListGroup>
      <Note text={t('battery.note')} centered />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
