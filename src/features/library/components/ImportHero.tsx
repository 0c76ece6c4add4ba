import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StageLights } from '@/components/StageLights';
import type { LibraryAsset } from '@/services/mediaLibrary';
import { overlayColors, roundedCorners, spacing, type IconName } from '@/theme';

import { AssetThumbnail } from './AssetThumbnail';

const STAGE_GRADIENT = ['#0B1240', '#3B2A9E', '#0A7FC4'] as const;

interface Print {
  icon: IconName;
  gradient: readonly [string, string];
  transform: [{ translateX: number }, { translateY: number }, { rotate: string }];
}

// The centre print comes last, so that it is drawn on top.
const PRINTS: Print[] = [
  {
    icon: 'music',
    gradient: ['#FF9A3D', '#C2184F'],
    transform: [{ translateX: -76 }, { translateY: 12 }, { rotate: '-12deg' }],
  },
  {
    icon: 'artist',
    gradient: ['#2FE0B0', '#0063C2'],
    transform: [{ translateX: 76 }, { translateY: 12 }, { rotate: '11deg' }],
  },
  {
    icon: 'ticket',
    gradient: ['#FF6BD6', '#5B2BD9'],
    transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '-1deg' }],
  },
];

interface ImportHeroProps {
  title: string;
  message: string;
  /** Shown on the prints in place of their icons. */
  assets?: LibraryAsset[];
  children: ReactNode;
}

/** A card under three fanned photo prints on a lit stage. */
export function ImportHero({ title, message, assets = [], children }: ImportHeroProps): ReactNode {
  return (
    <Card style={styles.card}>
      <LinearGradient aria-hidden colors={STAGE_GRADIENT} style={styles.stage}>
        <StageLights />
        {PRINTS.map(({ icon, gradient, transform }, index) => {
          const asset = assets[PRINTS.length - 1 - index];
          return (
            <View key={icon} style={[styles.print, { transform }]}>
              {asset ? (
                <AssetThumbnail asset={asset} />
              ) : (
                <LinearGradient colors={gradient} style={styles.picture}>
                  <AppIcon name={icon} size={34} tintColor={overlayColors.text} />
                </LinearGradient>
              )}
            </View>
          );
        })}
      </LinearGradient>
      <View style={styles.content}>
        <AppText role="heading" variant="subtitle" align="center">
          {title}
        </AppText>
        <AppText variant="detail" color="secondaryText" align="center" style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  stage: { height: 176, alignItems: 'center', justifyContent: 'center' },
  print: {
    ...roundedCorners.medium,
    position: 'absolute',
    width: 98,
    padding: 5,
    paddingBottom: 18,
    backgroundColor: overlayColors.text,
    boxShadow: '0 6px 18px #00000066',
  },
  picture: {
    ...roundedCorners.small,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { padding: spacing.lg, gap: spacing.sm },
  message: { marginBottom: spacing.sm },
});
