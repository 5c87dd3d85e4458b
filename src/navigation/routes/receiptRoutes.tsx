import {AttachmentCaptureContainer} from '../../containers/receipts/AttachmentCaptureContainer';
import {PhotoContainer} from '../../containers/receipts/PhotoContainer';
import {ReceiptCaptureContainer} from '../../containers/receipts/ReceiptCaptureContainer';
import {ReceiptReviewContainer} from '../../containers/receipts/ReceiptReviewContainer';
import {RootStack} from '../RootStack';

export type ReceiptParams = {
  ReceiptCapture: undefined;
  ReceiptReview: {receiptId: string};
  /** Returns its photo to the transaction form below it. */
  AttachmentCapture: undefined;
  Photo: {uri: string};
};

export const receiptRoutes = (
  <>
    <RootStack.Screen name="ReceiptCapture" component={ReceiptCaptureContainer} />
    <RootStack.Screen name="ReceiptReview" component={ReceiptReviewContainer} />
    <RootStack.Screen name="AttachmentCapture" component={AttachmentCaptureContainer} />
    <RootStack.Screen name="Photo" component={PhotoContainer} />
  </>
);
