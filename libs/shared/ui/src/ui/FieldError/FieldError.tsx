import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Typography } from '../Typography/Typography';
import { styles } from './FieldError.styles';

interface FieldErrorProps {
  message: string | null | undefined;
}

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Typography
      role="alert"
      variant="caption"
      tone="danger"
      style={styles.message}
    >
      {message}
    </Typography>
  );
}
