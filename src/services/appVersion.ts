// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- the version's only source
import { version } from '../../package.json';

export const APP_VERSION: string = version;
