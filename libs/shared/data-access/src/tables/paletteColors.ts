import type { PaletteId, Palettes } from '@fivebar/shared-domain';
import type { RandomSource, SqlConnection } from '@fivebar/shared-services';
import { insertRows, selectRows } from '../sql';

export function selectPalettes(connection: SqlConnection): Palettes {
  const rows = selectRows<{ paletteId: PaletteId; colorHex: string }>(
    connection,
    'SELECT paletteId, colorHex FROM palette_colors ORDER BY paletteId, position',
  );
  const getColors = (paletteId: PaletteId) =>
    rows
      .filter((row) => row.paletteId === paletteId)
      .map((row) => row.colorHex);
  return {
    rainbow: getColors('rainbow'),
    dark: getColors('dark'),
    custom: getColors('custom'),
  };
}

export function replacePalette(
  connection: SqlConnection,
  randomSource: RandomSource,
  paletteId: PaletteId,
  colors: readonly string[],
): void {
  connection.executeSql('DELETE FROM palette_colors WHERE paletteId = ?', [
    paletteId,
  ]);
  insertRows(connection, {
    table: 'palette_colors',
    columns: ['id', 'paletteId', 'colorHex', 'position'],
    rows: colors.map((colorHex, position) => ({
      id: randomSource.createUuid(),
      paletteId,
      colorHex,
      position,
    })),
  });
}
