#!/bin/sh
# Remakes these recordings, with ffmpeg 5. They are kept so that the tests need none.
# Shown the right way up, each is red above blue.
set -e
cd "$(dirname "$0")"

# make NAME SIZE SECONDS ARGUMENTS...
make() {
  name=$1 size=$2 seconds=$3
  shift 3
  ffmpeg -v error -y -f lavfi \
    -i "color=blue:s=$size:r=30,drawbox=h=ih/2:c=red:t=fill[out0];sine=r=48000[out1]" \
    -t "$seconds" -b:a 32k "$@" "$name"
}
turn() { ffmpeg -v error -y -i stored.mp4 -c copy -metadata:s:v rotate=90 "$@"; }
x265='-c:v libx265 -tag:v hvc1 -x265-params log-level=none'
place='-metadata location=+48.8577+002.2950/ -metadata title=SECRET'

make stored.mp4 720x1280 2 -vf transpose=clock \
  -bsf:v 'h264_metadata=sei_user_data=086f3693-b7b3-4f2c-9653-21492feee5b8+SECRET'
turn $place -metadata:s:v handler_name=SECRET phone.mov
make stored.mp4 1080x1920 1.2 -vf transpose=clock $x265
turn $place hevc.mov
rm stored.mp4

make hdr.mov 180x320 1.2 $x265 -color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc \
  -vf zscale=tin=bt709:pin=bt709:min=bt470bg:t=arib-std-b67:p=bt2020:m=bt2020nc:npl=400,format=yuv420p10le
make hdr10.mp4 180x320 1.2 $x265 -color_primaries bt2020 -color_trc smpte2084 -colorspace bt2020nc \
  -vf zscale=tin=bt709:pin=bt709:min=bt470bg:t=smpte2084:p=bt2020:m=bt2020nc:npl=400,format=yuv420p10le
make no-length.webm 180x320 2 -c:v libvpx -live 1
make uneven.webm 180x320 2 -c:v libvpx-vp9 -vf "scale=181:321,select='lt(t,1)+not(mod(n,3))'" -vsync vfr
make silent.mp4 90x160 2 -af volume=0
make late-picture.mp4 90x160 2.7 -vf trim=start=1.5 -vsync passthrough
make no-sound.mp4 90x160 2 -an
make over-4k.mp4 4320x2432 0.1 -an -preset ultrafast
make 10.8-seconds.mp4 36x64 10.8 -an -g 30
for seconds in 0.5 11.5 20.5 22; do make "$seconds-seconds.mp4" 36x64 "$seconds" -an; done
make sound-only.mp4 36x64 2 -vn
