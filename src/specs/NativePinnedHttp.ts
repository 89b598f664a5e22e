import { TurboModuleRegistry, type TurboModule } from 'react-native';

type PinnedHttpResponse = { status: number; body: string };

export interface Spec extends TurboModule {
  request(
    url: string,
    method: string,
    body: string | null,
    sha256: string,
    timeoutMs: number,
  ): Promise<PinnedHttpResponse>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePinnedHttp');
