import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { MessageState } from '../../components/MessageState';
import type { StackNavigation } from '../../navigation/routes';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { loadPlanPage } from '../../store/planThunks';

/** The library's loading, empty or failure state, shown after any cards. */
export function LibraryStatus(): ReactElement | null {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation<StackNavigation>();
  const { status, totalCount } = useStoreSelector(state => state.plans.library);
  switch (status) {
    case 'loading':
      return <LoadingState label="Loading plans" />;
    case 'unavailable':
      return (
        <MessageState
          icon={faTriangleExclamation}
          title="Could not open your plans"
          message="Nothing has been erased. Free some space or restart your device, then try again. Live View and the lessons still work."
        >
          <Button label="Try again" variant="primary" onPress={() => dispatch(loadPlanPage())} />
        </MessageState>
      );
    case 'newerVersion':
      return (
        <MessageState
          icon={faDownload}
          title="Update Chiaro to open your plans"
          message="They were saved by a newer version of the app, and have been left as they are. Live View and the lessons still work."
        />
      );
    case 'ready':
      return totalCount > 0 ? null : (
        <MessageState icon={faLayerGroup} title="No plans yet – freeze a face and tap AutoCorrect">
          <Button label="Go to Live View" variant="primary" onPress={() => navigation.popToTop()} />
        </MessageState>
      );
  }
}
