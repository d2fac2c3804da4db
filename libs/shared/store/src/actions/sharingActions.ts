import * as db from '@fivebar/shared-data-access';
import { buildScoresCsv, formatIsoDate } from '@fivebar/shared-domain';
import type { OutgoingFile, ViewCapture } from '@fivebar/shared-services';
import { getScoredCounters, requireBoard } from '../board';
import { shareFile, ShareRefusedError } from '../shareFile';
import type { StoreContext } from '../state';

export function createSharingActions(context: StoreContext) {
  const { connection, services, state } = context;

  function createCsvFile(
    ...[groups, counters]: Parameters<typeof buildScoresCsv>
  ): OutgoingFile {
    if (counters.length === 0) {
      throw new ShareRefusedError('Nothing to export.');
    }
    return {
      fileName: `scores-${formatIsoDate(services.clock.getTimeMs())}.csv`,
      mimeType: 'text/csv',
      content: buildScoresCsv(groups, counters),
      encoding: 'utf8',
    };
  }

  function exportOpenGroupCsv(): Promise<void> {
    return shareFile(context, () => {
      const board = requireBoard(state.getState());
      return createCsvFile([board.group], getScoredCounters(board));
    });
  }

  function exportAllGroupsCsv(): Promise<void> {
    return shareFile(context, () =>
      createCsvFile(
        db.selectGroups(connection),
        db.selectAllCounters(connection),
      ),
    );
  }

  /** fileName must be plain ASCII and end in .png. */
  function shareViewImage(
    viewRef: Parameters<ViewCapture['capturePng']>[0],
    fileName: string,
  ): Promise<void> {
    return shareFile(
      context,
      async () => ({
        fileName,
        mimeType: 'image/png',
        content: await services.viewCapture.capturePng(viewRef),
        encoding: 'base64',
      }),
      "Couldn't create image",
    );
  }

  return { exportOpenGroupCsv, exportAllGroupsCsv, shareViewImage };
}
