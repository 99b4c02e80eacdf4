import type { Feature } from '../../store/types';
import { changesPulled } from '../../sync/actions';
import { updateStoredVideos } from './offline-videos';
import { selectActiveProgramVideoUrls } from './selectors';

export const movementsFeature: Feature = {
  start({ startListening, getState, services }) {
    const { videoFiles, crashReporter } = services.ports;
    if (!videoFiles) return;

    const storeProgramVideos = async () => {
      const videoUrls = selectActiveProgramVideoUrls(getState());
      if (!videoUrls || services.signal.aborted) return;
      await updateStoredVideos(videoFiles, videoUrls, services);
    };

    // Updates are chained, so that two never download the same file at once.
    let lastUpdate = Promise.resolve();
    startListening({
      // A pull shows that the server is reachable, so it retries failed downloads.
      predicate: (action, state, previousState) =>
        changesPulled.match(action) ||
        selectActiveProgramVideoUrls(state) !== selectActiveProgramVideoUrls(previousState),
      effect() {
        lastUpdate = lastUpdate
          .then(storeProgramVideos)
          .catch((error: unknown) => crashReporter.recordError(error));
      },
    });
  },

  async onSessionEnd(services) {
    const { videoFiles } = services.ports;
    if (videoFiles) await updateStoredVideos(videoFiles, [], services);
  },
};
