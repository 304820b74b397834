import { registerApp } from '@/register-app';
import { createPhoneServices } from '@/services/platform/phone-services';

registerApp(createPhoneServices());
