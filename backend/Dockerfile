# syntax=docker/dockerfile:1
# Build from the repository's root: docker build --file backend/Dockerfile .

FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN mkdir /package && npm pack --pack-destination /package

FROM node:22-slim
RUN --mount=from=build,source=/package,target=/package \
    npm install --global --ignore-scripts /package/*.tgz && npm cache clean --force
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000
USER node
EXPOSE 4000
ENTRYPOINT ["credit-sales"]
CMD ["serve"]
