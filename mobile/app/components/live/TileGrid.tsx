import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { tileSize, type TileModel } from '../../../utils/tiles';
import { Tile } from './Tile';
import type { VideoHandle } from './videoViewProps';

interface TileGridProps {
  tiles: TileModel[];
  onVideo(userId: string, video: VideoHandle | null): void;
}

/** One flat list, so that no video restarts when the layout changes. */
export function TileGrid({ tiles, onVideo }: TileGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {tiles.map((tile, index) => (
        <View
          key={tile.person.id}
          style={[styles.cell, tileSize(index, tiles)]}
        >
          <Tile
            tile={tile}
            videoRef={video => onVideo(tile.person.id, video)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: SPACE.xs,
  },
  cell: { padding: SPACE.xs },
});
