import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';

import { overlayColors, useThemeColors } from '@/theme';

import { useFakeNetworkStore } from '../services/fakeNetwork';
import { STATUS_BAR_HEIGHT } from './metrics';

/** expo-status-bar does nothing in a browser, so `PreviewStack` reports when the viewer is open. */
export const useStatusBarStore = create(() => ({ isOverViewer: false }));

export function PreviewStatusBar(): ReactNode {
  const colors = useThemeColors();
  const { isOverViewer } = useStatusBarStore();
  const color = isOverViewer ? overlayColors.text : colors.text;
  const connection = useFakeNetworkStore((state) => state.connection);

  return (
    <View aria-hidden style={styles.bar}>
      <Text style={[styles.time, { color }]}>9:41</Text>
      <Ionicons name={connection === 'offline' ? 'airplane' : 'cellular'} size={16} color={color} />
      {connection.startsWith('wifi') && <Ionicons name="wifi" size={17} color={color} />}
      <Ionicons name="battery-full" size={24} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 40,
    right: 28,
    height: STATUS_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
  time: { flex: 1, fontSize: 16, fontWeight: '600' },
});
