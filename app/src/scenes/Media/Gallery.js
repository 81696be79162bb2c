import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { mediaTitle } from '#rules/media/media';
import Tag from '../../components/Tag';
import Touchable from '../../components/Touchable';
import { tagOf } from './state';
import Thumbnail from './Thumbnail';
import Viewer from './Viewer';

const FOUR_ACROSS_FROM = 576;

/** Attachments as a grid, each opening in the viewer. `details(item, name)` is what the viewer shows under it. */
const Gallery = ({ items, details }) => {
  const [openId, setOpenId] = useState(null);
  const columns = useWindowDimensions().width < FOUR_ACROSS_FROM ? 3 : 4;
  const openIndex = items.findIndex(({ id }) => id === openId);
  return (
    <Grid>
      {items.map((item, index) => {
        const tag = tagOf(item);
        return (
          <Tile
            key={item.id}
            $columns={columns}
            aria-label={[mediaTitle(item, index), tag?.label].filter(Boolean).join(', ')}
            onPress={() => setOpenId(item.id)}>
            <Thumbnail item={item} />
            {tag && (
              <Corner>
                <Tag {...tag} />
              </Corner>
            )}
          </Tile>
        );
      })}
      {openIndex >= 0 && <Viewer items={items} index={openIndex} details={details} onOpen={setOpenId} />}
    </Grid>
  );
};

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  margin: -4px;
`;

const Tile = styled(Touchable)`
  width: ${({ $columns }) => Math.floor(10000 / $columns) / 100}%;
  padding: 4px;
`;

const Corner = styled.View`
  position: absolute;
  left: 7px;
  right: 5px;
  top: 7px;
  align-items: flex-start;
`;

export default Gallery;
