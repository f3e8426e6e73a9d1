# Never built or run: see docs/deploying.md. The context is the repository's root.
FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN node scripts/install.mjs && npm pack --pack-destination /tmp

FROM node:20-bookworm-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends ffmpeg \
  && rm -rf /var/lib/apt/lists/*
RUN --mount=from=build,source=/tmp,target=/packed \
  npm install --global --ignore-scripts /packed/live-video-meeting-*.tgz \
  && npm cache clean --force \
  && install -d -o node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 RELAY_PORT=40000
EXPOSE 3000/tcp 40000/udp
CMD ["live-video-meeting"]
