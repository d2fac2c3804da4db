import { StyleSheet } from 'react-native';
import { radii, type Theme } from '@fivebar/shared-theme';

const THUMB_SIZE = 24;
const TRACK_PADDING = 3;
export const THUMB_TRAVEL = 18;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceRaised,
    },
    checkedTrack: { backgroundColor: colors.accent },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.textMuted,
    },
    checkedThumb: { backgroundColor: colors.onAccent },
  });
