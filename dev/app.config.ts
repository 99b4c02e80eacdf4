import releaseConfig from '@muster/mobile/app.json';

export default releaseConfig;
