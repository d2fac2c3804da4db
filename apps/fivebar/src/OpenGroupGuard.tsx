import { MissingRecordRedirect } from '@fivebar/shared-navigation';
import { useAppState } from '@fivebar/shared-store';
import { Fragment, type PropsWithChildren } from 'react';

/** Renders a screen that needs the open group, and remounts it when another group is opened. */
export function OpenGroupGuard({ children }: PropsWithChildren) {
  const groupId = useAppState(({ board }) => board?.group.id);
  return groupId === undefined ? (
    <MissingRecordRedirect />
  ) : (
    <Fragment key={groupId}>{children}</Fragment>
  );
}
