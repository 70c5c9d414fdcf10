import type { Middleware } from '@reduxjs/toolkit';
import { END_MESSAGES } from '../config/pairing';
import { createObservable } from '../domain/observable';
import { createInactiveSession, type EndReason } from '../domain/pairing/pairSession';
import type { ReviewContent } from '../domain/plan/reviewContent';
import { startPairingHost, type PairingHost } from '../services/pairing/pairingHost';
import type { Services } from '../services/services';
import type { StoreState } from './createStore';
import { resetAllState } from './resetAllState';
import { selectStreamContent } from './reviewSelectors';
import { setPairSession, startPairing, stopPairing } from './slices/pairingSlice';
import { showToast } from './slices/shellSlice';

/** Owns the pairing host, so that a session outlives the screen that started it. */
export function createPairingMiddleware(services: Services): Middleware<object, StoreState> {
  return ({ dispatch, getState }) => {
    const reviewContent = createObservable<ReviewContent | null>(null);
    let host: PairingHost | null = null;

    function handleEnd(reason: EndReason): void {
      host = null;
      reviewContent.setValue(null);
      dispatch(setPairSession(createInactiveSession(reason)));
      if (reason !== 'stopped' && !getState().pairing.isScreenOpen) {
        const kind = reason === 'viewerDisconnected' ? 'success' : 'error';
        dispatch(showToast({ kind, message: END_MESSAGES[reason].title }));
      }
    }

    return next => action => {
      if (startPairing.match(action)) {
        host ??= startPairingHost(services, {
          reviewContent,
          onSession: session => dispatch(setPairSession(session)),
          onEnd: handleEnd,
        });
      } else if (stopPairing.match(action) || resetAllState.match(action)) {
        host?.stop('stopped');
      }
      const result = next(action);
      if (getState().shell.isInBackground) {
        host?.stop('backgrounded');
      } else if (host) {
        reviewContent.setValue(selectStreamContent(getState()));
      }
      return result;
    };
  };
}
