import { configure } from 'arktype/config';

// By default arktype compiles each schema with `new Function`, which Hermes would have to parse at startup.
configure({ jitless: true });
