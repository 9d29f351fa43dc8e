import { createPhoneDevice } from '@/device/phoneDevice';
import { registerApp } from '@/registerApp';

registerApp(createPhoneDevice());
