/** Runs `go` in server/ with the given arguments. */
import { runGo } from './go';

process.exit(runGo(process.argv.slice(2)));
