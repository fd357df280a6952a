import type { ReactElement } from 'react';
import { Image } from 'react-native';

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('@/assets/icon-small.png')}
      style={{ width: size, height: size, borderRadius: size * 0.26 }}
    />
  );
}
