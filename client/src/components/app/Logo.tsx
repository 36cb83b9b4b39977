import { Image } from 'expo-image';

import logo from '../../../assets/logo.png';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps) {
  return <Image source={logo} alt="" style={{ width: size, height: size }} />;
}
