import { runScript } from './runScript';
import { runServerModule } from './serverCommands';

runScript(() => runServerModule('pytest', process.argv.slice(2)));
