import {
  type AudienceValues,
  defaultAudienceValues,
} from '@/components/members/audienceValues';

export interface ComposeValues extends AudienceValues {
  subject: string;
  body: string;
}

export const emptyComposeValues: ComposeValues = {
  ...defaultAudienceValues,
  subject: '',
  body: '',
};
