import { registerRootComponent } from 'expo';
import { App } from '../../apps/mobile/src/App';
import { createPreviewServices } from './previewServices';

registerRootComponent(() => <App createServices={createPreviewServices} />);
