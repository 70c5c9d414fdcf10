import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { formatVertexCount } from '../../../components/panel/formatVertexCount';
import { StatusChip } from '../../../components/StatusChip';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { undoPaintEdit } from '../../../store/paintThunks';
import { selectPaintSelection } from '../../../store/slices/paintSlice';

/** The content of the `StageToolbar` while Paint is open. */
export function PaintToolbar(): ReactElement {
  const dispatch = useStoreDispatch();
  const vertexCount = useStoreSelector(state => selectPaintSelection(state).length);
  const canUndo = useStoreSelector(state => state.paint.edits.length > 0);
  return (
    <>
      <StatusChip label={`${formatVertexCount(vertexCount)} selected`} />
      <IconButton
        icon={faRotateLeft}
        label="Undo"
        background="floating"
        disabled={!canUndo}
        onPress={() => dispatch(undoPaintEdit())}
      />
    </>
  );
}
