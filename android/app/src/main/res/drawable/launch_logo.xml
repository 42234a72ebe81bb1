<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/brand/icon.svg by `npm run assets`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="160dp" android:height="160dp"
    android:viewportWidth="1024" android:viewportHeight="1024">
    <path android:fillColor="#10B981" android:fillType="evenOdd" android:pathData="M0 512 a512 512 0 1 0 1024 0 a512 512 0 1 0 -1024 0Z" />
    <group android:pivotX="512" android:pivotY="512"
        android:scaleX="0.9167" android:scaleY="0.9167">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M786 284 L922 344 L786 404Z" />
        <path android:fillColor="#0F172A" android:fillType="evenOdd" android:pathData="M108 424 C246 472 426 468 494 352 C504 335 512 319 522 304 C482 292 448 268 424 234 C470 242 516 238 556 228 C522 208 498 180 486 144 C556 178 626 180 686 196 C760 216 810 270 810 346 L810 590 C810 762 680 886 512 886 C362 886 248 802 188 660 L236 658 C192 634 158 602 138 554 L194 556 C148 522 120 482 108 424Z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M676 320 a32 32 0 1 0 64 0 a32 32 0 1 0 -64 0Z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M377.4 700.7Q376.7 701.4 376.9 702.2Q377.1 702.9 378.2 702.9L467.1 702.9Q471 702.9 471 707.2L465.6 749.7Q465.3 751.5 464 752.7Q462.8 754 461 754L297.2 754Q295.4 754 294.3 752.7Q293.2 751.5 293.6 749.7L298.6 709.7Q298.6 706.5 301.5 704.3Q326.7 682.7 364.1 646Q363.4 646.7 387.5 623.7Q423.5 589.5 425.3 574.4Q426.8 563.9 420.1 557.1Q413.4 550.2 401.6 550.2Q389.3 550.2 381.4 557.1Q373.5 563.9 372 575.1L371 583.7Q370.6 585.5 369.2 586.8Q367.7 588 365.9 588L315.9 588Q314.1 588 313 586.8Q311.9 585.5 312.3 583.7L314.4 565.7Q318.4 545.6 331.7 530.4Q345 515.3 364.8 507.2Q384.6 499.1 407.7 499.1Q431.8 499.1 449.1 507.8Q466.4 516.4 475.4 531.3Q484.4 546.3 484.4 564.6Q484.4 581.9 475.4 599Q466.4 616.1 448.4 635.2Q431.8 652.8 388.2 691L377.4 700.7Z M656.7 503.1Q659.2 502 662.1 502L713.2 502Q715 502 716.1 503.3Q717.2 504.5 716.8 506.3L687 749.7Q686.6 751.5 685.3 752.7Q684.1 754 682.3 754L632.6 754Q630.8 754 629.7 752.7Q628.6 751.5 629 749.7L652.4 559.2Q652.4 558.5 651.7 557.8Q651 557.1 650.2 557.4L615.3 565.7L613.9 566.1Q610.3 566.1 611 562.1L615 524.3Q615.7 520.7 618.9 519.3L656.7 503.1Z" />
        <path android:fillColor="#10B981" android:fillType="evenOdd" android:pathData="M528 590 a28 28 0 1 0 56 0 a28 28 0 1 0 -56 0Z M517 680 a28 28 0 1 0 56 0 a28 28 0 1 0 -56 0Z" />
    </group>
</vector>
