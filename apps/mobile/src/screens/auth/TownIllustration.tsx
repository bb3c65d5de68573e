import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { colors, radii, shadows, spacing } from '../../themes';

const BLOCK_PITCH = 68;
const STREET_WIDTH = 12;
const GRID_BLOCK_COUNT = 10;
const GRID_SIZE = GRID_BLOCK_COUNT * BLOCK_PITCH;
const GRID_ROTATION_DEG = 14;
const ROUTE_WIDTH = 6;

/** Keyed by row-major block index. */
const PARKS: Record<number, IconName> = {
  16: 'tree',
  23: 'soccer-field',
  43: 'tree',
  56: 'tree',
  74: 'tree',
  86: 'tree',
};
const LANDMARKS: Record<number, IconName> = {
  14: 'home-variant',
  25: 'school',
  37: 'home-variant',
  44: 'church',
  52: 'home-variant',
  54: 'home-variant',
  55: 'storefront',
  62: 'hospital-building',
  66: 'home-variant',
  83: 'home-variant',
};

/** Returns the frame of a box centred on a point that is measured in blocks. */
function getFrame(column: number, row: number, width: number, height: number) {
  const left = column * BLOCK_PITCH - width / 2;
  const top = row * BLOCK_PITCH - height / 2;
  return { position: 'absolute', left, top, width, height } as const;
}

function TownBlock({ index }: { index: number }) {
  const parkIcon = PARKS[index];
  const icon = parkIcon ?? LANDMARKS[index];

  return (
    <View style={[styles.block, parkIcon && styles.park]}>
      {icon && (
        <Icon
          name={icon}
          size={26}
          color={parkIcon ? 'headerGradient' : 'inverseOnSurfaceVariant'}
        />
      )}
    </View>
  );
}

/** A car on its way through a small town. It crops to whatever space it is given. */
export function TownIllustration() {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.grid}>
        {Array.from({ length: GRID_BLOCK_COUNT ** 2 }, (_, index) => (
          <TownBlock key={index} index={index} />
        ))}
        <View
          style={[styles.route, getFrame(4.35, 5, 1.3 * BLOCK_PITCH + ROUTE_WIDTH, ROUTE_WIDTH)]}
        />
        <View style={[styles.route, getFrame(5, 4.5, ROUTE_WIDTH, BLOCK_PITCH + ROUTE_WIDTH)]} />
        <View
          style={[styles.route, getFrame(5.7, 4, 1.4 * BLOCK_PITCH + ROUTE_WIDTH, ROUTE_WIDTH)]}
        />
        <View style={[styles.car, getFrame(3.6, 5, 48, 24)]}>
          <View style={styles.rearWindow} />
          <View style={styles.windscreen} />
        </View>
        <View style={[styles.halo, getFrame(6.4, 4, 52, 52)]} />
        <View style={[styles.pickup, getFrame(6.4, 4, 22, 22)]} />
        <View style={[styles.labelAnchor, getFrame(6.4, 4, 120, 96)]}>
          <View style={styles.label}>
            <AppText variant="pill" color="inverseOnSurface" allowFontScaling={false}>
              {t('auth.phone.you')}
            </AppText>
          </View>
          <View style={styles.labelStem} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 140,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  grid: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: GRID_SIZE,
    height: GRID_SIZE,
    marginLeft: -GRID_SIZE / 2,
    marginTop: -GRID_SIZE / 2 + 0.7 * BLOCK_PITCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    transform: [{ rotate: `${GRID_ROTATION_DEG}deg` }],
  },
  block: {
    width: BLOCK_PITCH - STREET_WIDTH,
    height: BLOCK_PITCH - STREET_WIDTH,
    margin: STREET_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.surfaceVariant,
  },
  park: { backgroundColor: colors.primaryContainer },
  route: { borderRadius: radii.full, backgroundColor: colors.primary },
  car: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 15,
    paddingLeft: 6,
    borderRadius: 9,
    backgroundColor: colors.onSurface,
    boxShadow: shadows.floating,
  },
  rearWindow: { width: 6, height: 15, borderRadius: 2, backgroundColor: colors.inactive },
  windscreen: {
    width: 9,
    height: 17,
    borderRadius: 2,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primaryContainer,
  },
  halo: { borderRadius: radii.full, backgroundColor: colors.accent, opacity: 0.18 },
  pickup: {
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  labelAnchor: { alignItems: 'center', transform: [{ rotate: `${-GRID_ROTATION_DEG}deg` }] },
  label: {
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.onSurface,
  },
  labelStem: { width: 2, height: 9, backgroundColor: colors.onSurface },
});
