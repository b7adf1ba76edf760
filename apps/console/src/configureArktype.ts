import { configure } from 'arktype/config';

// The content security policy forbids `new Function`. This must run before any schema is defined.
configure({ jitless: true });
