import { useActiveTheme } from '@fivebar/shared-theme';
import { StrokeDrawing } from '../StrokeDrawing/StrokeDrawing';
import { getLogoStrokes } from './logoStrokes';

interface LogoProps {
  size?: number;
  /** The color behind the logo. Defaults to the theme's background. */
  backgroundColor?: string;
}

export function Logo({ size = 32, backgroundColor }: LogoProps) {
  const { colors } = useActiveTheme();
  const strokes = getLogoStrokes(
    colors.text,
    backgroundColor ?? colors.background,
  );
  return <StrokeDrawing strokes={strokes} size={size} />;
}
